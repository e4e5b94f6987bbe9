import type { PoolReportOption } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Intro } from '@/components/ui/Intro';
import { RowGroup } from '@/components/ui/RowGroup';

import { BlockedCompaniesRow } from './BlockedCompaniesRow';
import { CandidateSummary } from './CandidateSummary';
import { CardThumbnail } from './CardThumbnail';
import { ConsentTerms } from './ConsentTerms';
import { RecentDownloaders } from './RecentDownloaders';

interface PoolIntroProps {
  initial: string;
  latestReport: PoolReportOption | undefined;
}

/** The Talent Pool screen's content for a candidate who has not opted in. */
export function PoolIntro({ initial, latestReport }: PoolIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Intro title={t('pool.intro.title')} description={t('pool.intro.description')} />
      {latestReport && (
        <Card variant="hero">
          <CandidateSummary
            details={{
              position: latestReport.position,
              score: latestReport.score,
              headline: t('pool.intro.preview'),
              skills: [],
            }}
            picture={<CardThumbnail initial={initial} url={latestReport.thumbnailUrl} />}
          />
        </Card>
      )}
      <ConsentTerms />
      <RowGroup>
        <BlockedCompaniesRow />
      </RowGroup>
      <RecentDownloaders isMember={false} />
    </>
  );
}
