import type { ApplicationSort, ApplicationStatus } from '@spotlit/common/api';
import {
  APPLICATION_SORTS,
  MIN_SCORE_OPTIONS,
  type ApplicationFilter,
} from '@spotlit/common/applications/filter';
import { APPLICATION_STATUSES, getStatusCount } from '@spotlit/common/applications/status';
import { useApplicationOverview } from '@spotlit/common/queries/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, SearchField, Select } from '@/components/ui/fields';

interface CandidateFiltersProps {
  openingId: string;
  filter: ApplicationFilter;
  onChange: (filter: ApplicationFilter) => void;
}

export function CandidateFilters({
  openingId,
  filter,
  onChange,
}: CandidateFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { data: overview } = useApplicationOverview(openingId);
  const updateFilter = (changes: ApplicationFilter) => onChange({ ...filter, ...changes });
  const appendCount = (label: string, count?: number) =>
    count === undefined ? label : `${label} (${count})`;

  const statusOptions = APPLICATION_STATUSES.map((status) => ({
    value: status,
    label: appendCount(
      t(`labels.applicationStatus.${status}`),
      overview && getStatusCount(overview, status),
    ),
  }));
  const scoreOptions = MIN_SCORE_OPTIONS.map((score) => ({
    value: String(score),
    label: t('pool.search.scoreChip', { score }),
  }));

  return (
    <>
      <SearchField
        className="w-52"
        label={t('applications.table.search')}
        value={filter.search ?? ''}
        onChange={(search) => updateFilter({ search })}
      />
      <Select
        hideLabel
        label={t('applications.table.status')}
        options={[
          { value: '', label: appendCount(t('results.filter.allStatuses'), overview?.totalCount) },
          ...statusOptions,
        ]}
        value={filter.status ?? ''}
        onChange={({ target }) =>
          updateFilter({ status: (target.value as ApplicationStatus) || undefined })
        }
      />
      <Select
        hideLabel
        label={t('applications.table.minScore')}
        title={t('applications.table.minScoreHint')}
        options={[{ value: '', label: t('results.filter.anyScore') }, ...scoreOptions]}
        value={filter.minScore ?? ''}
        onChange={({ target }) => updateFilter({ minScore: Number(target.value) || undefined })}
      />
      <Select
        hideLabel
        label={t('applications.table.sortBy')}
        options={APPLICATION_SORTS.map((sort) => ({
          value: sort,
          label: t(`labels.applicationSort.${sort}`),
        }))}
        value={filter.sort}
        onChange={({ target }) => updateFilter({ sort: target.value as ApplicationSort })}
      />
      <Checkbox
        label={appendCount(t('applications.table.humanReview'), overview?.pendingReviewCount)}
        checked={filter.humanReview === 'pending'}
        onChange={({ target }) =>
          updateFilter({ humanReview: target.checked ? 'pending' : undefined })
        }
      />
    </>
  );
}
