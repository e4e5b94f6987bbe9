import type { PoolProfile } from '@spotlit/common/api';
import { useCities } from '@spotlit/common/queries/pool';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';

import { CandidateSummary } from './CandidateSummary';
import { CardThumbnail } from './CardThumbnail';

/** The candidate's own card, as employers see it. */
export function CardPreview({ profile }: { profile: PoolProfile }): ReactElement {
  const city = useCities().data?.find(({ code }) => code === profile.cityCode);
  const report = profile.pinnedReport;
  return (
    <Card variant="hero">
      <CandidateSummary
        details={{ ...profile, city, position: report?.position, score: report?.score }}
        picture={<CardThumbnail initial={profile.initial} url={report?.thumbnailUrl ?? null} />}
      />
    </Card>
  );
}
