import type { Opening } from '@spotlit/common/api';
import { getOpeningState } from '@spotlit/common/openings/state';
import { useOpening } from '@spotlit/common/queries/openings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useOutletContext, useParams } from 'react-router';

import { Page } from '@/components/ui/Page';
import { QueryState } from '@/components/ui/states';
import { LinkTabs } from '@/components/ui/Tabs';
import { useLanguage } from '@/i18n/language';

/** For the pages that OpeningLayout renders. */
export function useCurrentOpening(): Opening {
  return useOutletContext();
}

export function OpeningLayout(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openingId = '' } = useParams();
  const query = useOpening(openingId);
  const links = [
    { to: 'candidates', label: t('applications.table.title') },
    { to: 'analytics', label: t('analytics.title') },
    { to: 'invite', label: t('applications.table.invite') },
  ];

  return (
    <QueryState query={query}>
      {(opening) => (
        <Page
          key={opening.id}
          title={opening.title}
          subtitle={[
            t(`labels.openingState.${getOpeningState(opening)}`),
            opening.city.name[language],
            t('openings.questionCount', { count: opening.questionCount }),
          ].join(' · ')}
          backTo="/openings"
          actions={<LinkTabs label={t('results.openings.sections')} links={links} />}
        >
          <Outlet context={opening} />
        </Page>
      )}
    </QueryState>
  );
}
