import {
  DEFAULT_SORT,
  isFilterActive,
  type ApplicationFilter,
} from '@spotlit/common/applications/filter';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useApplicationOverview, useApplications } from '@spotlit/common/queries/applications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPeople, IoSearch } from 'react-icons/io5';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { ApplicationsView } from '@/components/applications/ApplicationsView';
import { CandidateFilters } from '@/components/applications/CandidateFilters';
import { ExportButton } from '@/components/applications/ExportButton';
import { useCurrentOpening } from '@/components/openings/OpeningLayout';
import { Button, LinkButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/states';
import { useFormatter } from '@/hooks/useFormatter';

export function CandidatesPage(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const opening = useCurrentOpening();
  const { data: overview } = useApplicationOverview(opening.id);
  const [enteredFilter, setEnteredFilter] = useState<ApplicationFilter>({ sort: DEFAULT_SORT });
  const search = useDebouncedValue(enteredFilter.search?.trim() || undefined);
  const filter = { ...enteredFilter, search };

  const empty = isFilterActive(filter) ? (
    <EmptyState
      icon={IoSearch}
      tone="neutral"
      title={t('applications.table.noMatchTitle')}
      message={t('applications.table.noMatchMessage')}
    >
      <Button onClick={() => setEnteredFilter({ sort: filter.sort })}>
        {t('applications.table.clearFilters')}
      </Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={IoPeople}
      title={t('applications.table.emptyTitle')}
      message={t('applications.table.emptyMessage')}
    >
      <LinkButton variant="primary" to={`/openings/${opening.id}/invite`}>
        {t('applications.table.emptyAction')}
      </LinkButton>
    </EmptyState>
  );

  return (
    <>
      {overview?.totalCount !== 0 && (
        <div className="flex flex-wrap items-center gap-3 print:hidden">
          <CandidateFilters
            openingId={opening.id}
            filter={enteredFilter}
            onChange={setEnteredFilter}
          />
          <ExportButton opening={opening} filter={filter} />
        </div>
      )}
      <ApplicationsView
        label={t('applications.table.title')}
        query={useApplications(opening.id, filter)}
        basePath={`/openings/${opening.id}/candidates`}
        getSubtitle={({ activityAt }) => formatRelativeTime(activityAt)}
        extraColumns={[
          {
            header: t('applications.table.status'),
            renderCell: ({ status }) => <ApplicationStatusChip status={status} />,
          },
        ]}
        empty={empty}
      />
    </>
  );
}
