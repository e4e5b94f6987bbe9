import type { ApplicationDetail } from '@spotlit/common/api';
import { RATINGS } from '@spotlit/common/applications/feedback';
import { useRateApplication } from '@spotlit/common/queries/applications';
import { sizes } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Pressing the current rating removes it. */
function StarInput({
  value,
  onChange,
}: {
  value: number | null;
  onChange: (rating: number | null) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row
      role="radiogroup"
      aria-label={t('applications.detail.yourRating')}
      gap="xs"
      justify="center"
    >
      {RATINGS.map((rating) => {
        const isFilled = rating <= (value ?? 0);
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('applications.detail.stars', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating === value ? null : rating)}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={30}
              color={isFilled ? 'warning' : 'muted'}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The team's own judgement beside the AI score, and the candidate's request for it. */
export function RatingCard({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useRateApplication();
  const { id, ratings, ownRating, humanRating, score, isReviewPending, reviewReason } = application;
  const saveRating = (rating: number | null) =>
    mutate({ path: { applicationId: id }, body: { rating } });

  return (
    <Column>
      {isReviewPending && (
        <Notice
          icon="hand-left"
          title={t('applications.reviewRequested')}
          message={t('applications.detail.reviewHint')}
        >
          {!!reviewReason && (
            <Text variant="small">
              {t('applications.detail.reviewReason', { reason: reviewReason })}
            </Text>
          )}
        </Notice>
      )}
      <Card variant="secondary">
        <Column gap="xs">
          <Row justify="space-between" wrap>
            <Text variant="bodyStrong">{t('applications.detail.yourRating')}</Text>
            <Text variant="caption" color="muted">
              {t('applications.detail.ratingHint')}
            </Text>
          </Row>
          <StarInput value={isPending ? variables.body.rating : ownRating} onChange={saveRating} />
        </Column>
        {isReviewPending && ownRating !== null && (
          <Button
            title={t('applications.detail.confirmRating')}
            variant="secondary"
            size="small"
            loading={isPending}
            onPress={() => saveRating(ownRating)}
          />
        )}
        {humanRating !== null && (
          <>
            <Divider />
            <Text variant="label">
              {t('applications.detail.ratingSummary', {
                score: score?.overall ?? '–',
                rating: humanRating.toFixed(1),
              })}
            </Text>
            {ratings.map(({ reviewer, rating }) => (
              <Row key={reviewer.id} gap="xs">
                <Text variant="small" color="muted" style={styles.reviewer}>
                  {reviewer.displayName ?? t('applications.detail.formerColleague')}
                </Text>
                <Icon name="star" size={13} color="warning" />
                <Text
                  variant="label"
                  tabular
                  aria-label={t('applications.detail.stars', { count: rating })}
                >
                  {rating}
                </Text>
              </Row>
            ))}
          </>
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reviewer: { flex: 1 },
});
