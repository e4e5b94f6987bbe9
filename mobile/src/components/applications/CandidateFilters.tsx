import type { ApplicationOverview, ApplicationStatus } from '@spotlit/common/api';
import {
  APPLICATION_SORTS,
  DEFAULT_SORT,
  MIN_SCORE_OPTIONS,
  type ApplicationFilter,
} from '@spotlit/common/applications/filter';
import { APPLICATION_STATUSES, getStatusCount } from '@spotlit/common/applications/status';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ChipGroup } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

import { ExportButton } from './ExportButton';

interface FilterProps {
  filter: ApplicationFilter;
  onChange: (filter: ApplicationFilter) => void;
}

interface CandidateFiltersProps extends FilterProps {
  overview: ApplicationOverview;
}

type StatusOption = ApplicationStatus | 'all' | 'humanReview';

function StatusFilter({ overview, filter, onChange }: CandidateFiltersProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const selected = filter.humanReview ? 'humanReview' : (filter.status ?? 'all');
  const options = [
    { value: 'all' as const, label: t('common.all'), count: overview.totalCount },
    {
      value: 'humanReview' as const,
      label: t('applications.table.humanReview'),
      count: overview.pendingReviewCount,
    },
    ...APPLICATION_STATUSES.map((status) => ({
      value: status,
      label: t(`labels.applicationStatus.${status}`),
      count: getStatusCount(overview, status),
    })),
  ];

  function selectOption(option: StatusOption): void {
    onChange({
      ...filter,
      status: option === 'all' || option === 'humanReview' ? undefined : option,
      humanReview: option === 'humanReview' ? 'pending' : undefined,
    });
  }

  return (
    <ChipGroup<StatusOption>
      scrollable
      selected={selected}
      onSelect={selectOption}
      options={options
        .filter(({ value, count }) => count > 0 || value === selected)
        .map(({ value, label, count }) => ({ value, label: `${label} ${formatNumber(count)}` }))}
    />
  );
}

function SortAndScoreFields({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  return (
    <>
      <Column gap="none" role="radiogroup" aria-label={t('applications.table.sortBy')}>
        <Text variant="label">{t('applications.table.sortBy')}</Text>
        {APPLICATION_SORTS.map((sort) => (
          <Checkbox
            key={sort}
            role="radio"
            label={t(`labels.applicationSort.${sort}`)}
            checked={sort === (filter.sort ?? DEFAULT_SORT)}
            onChange={() => onChange({ ...filter, sort })}
          />
        ))}
      </Column>
      <Column gap="sm">
        <Text variant="label">{t('applications.table.minScore')}</Text>
        <SegmentedControl<NonNullable<ApplicationFilter['minScore']> | 'any'>
          label={t('applications.table.minScore')}
          options={[
            { value: 'any', label: t('applications.table.anyScore') },
            ...MIN_SCORE_OPTIONS.map((value) => ({ value, label: `${value}+` })),
          ]}
          value={filter.minScore ?? 'any'}
          onChange={(value) =>
            onChange({ ...filter, minScore: value === 'any' ? undefined : value })
          }
        />
        <Text variant="caption" color="muted">
          {t('applications.table.minScoreHint')}
        </Text>
      </Column>
    </>
  );
}

export function CandidateFilters({
  overview,
  filter,
  onChange,
}: CandidateFiltersProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  const isSorted = (filter.sort ?? DEFAULT_SORT) !== DEFAULT_SORT;

  return (
    <Column gap="sm">
      <Row gap="sm">
        <Column fill>
          <SearchField
            placeholder={t('applications.table.search')}
            maxLength={100}
            value={filter.search ?? ''}
            onChangeText={(search) => onChange({ ...filter, search })}
          />
        </Column>
        <IconButton
          icon="options-outline"
          variant="glass"
          label={t('applications.table.sortAndFilter')}
          badgeCount={Number(isSorted) + Number(filter.minScore !== undefined)}
          onPress={() => setIsSheetVisible(true)}
        />
        <ExportButton opening={overview.opening} filter={filter} />
      </Row>
      <StatusFilter overview={overview} filter={filter} onChange={onChange} />
      <Sheet
        visible={isSheetVisible}
        title={t('applications.table.sortAndFilter')}
        onClose={closeSheet}
      >
        <SortAndScoreFields filter={filter} onChange={onChange} />
        <Button title={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </Column>
  );
}
