import type { ApplicationDetail } from '@spotlit/common/api';
import { RATINGS } from '@spotlit/common/applications/feedback';
import { useRateApplication } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStar, IoStarOutline } from 'react-icons/io5';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

export function RatingCard({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useRateApplication();
  const { id, ratings, ownRating, isReviewPending } = application;
  const shownRating = isPending ? variables.body.rating : ownRating;
  const saveRating = (rating: number | null) =>
    mutate({ path: { applicationId: id }, body: { rating } });

  return (
    <Card
      title={t('applications.detail.yourRating')}
      description={t('applications.detail.ratingHint')}
    >
      <div data-tone="warning" className="-ml-1.5 flex">
        {RATINGS.map((rating) => (
          <button
            key={rating}
            aria-label={t('applications.detail.stars', { count: rating })}
            aria-pressed={rating === shownRating}
            onClick={() => saveRating(rating === shownRating ? null : rating)}
            className="rounded-pill p-1.5 text-muted hover:bg-surface"
          >
            {rating <= (shownRating ?? 0) ? (
              <IoStar aria-hidden size={24} className="text-tone" />
            ) : (
              <IoStarOutline aria-hidden size={24} />
            )}
          </button>
        ))}
      </div>
      {isReviewPending && ownRating !== null && (
        <Button size="small" loading={isPending} onClick={() => saveRating(ownRating)}>
          {t('applications.detail.confirmRating')}
        </Button>
      )}
      {ratings.map(({ reviewer, rating }) => (
        <p key={reviewer.id} className="flex justify-between gap-3 text-secondary">
          <span className="truncate">
            {reviewer.displayName ?? t('applications.detail.formerColleague')}
          </span>
          <span className="shrink-0 font-semibold">
            {t('applications.detail.stars', { count: rating })}
          </span>
        </p>
      ))}
    </Card>
  );
}
