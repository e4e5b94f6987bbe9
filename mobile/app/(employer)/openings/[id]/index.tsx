import { isFilterActive, type ApplicationFilter } from '@spotlit/common/applications/filter';
import { useDebouncedValue } from '@spotlit/common/hooks/useDebouncedValue';
import { useApplicationOverview, useApplications } from '@spotlit/common/queries/applications';
import { spacing } from '@spotlit/common/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getApplicationHref } from '@/components/applications/applicationHref';
import { BulkDecisionBar } from '@/components/applications/BulkDecisionBar';
import { CandidateFilters } from '@/components/applications/CandidateFilters';
import { CandidateRow, CandidateTableHeader } from '@/components/applications/CandidateRow';
import { CandidatesHeader } from '@/components/applications/CandidatesHeader';
import { NoCandidates } from '@/components/applications/NoCandidates';
import { OpeningLinks } from '@/components/applications/OpeningLinks';
import { useSelection } from '@/components/applications/useSelection';
import { Column } from '@/components/ui/Flex';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';

const SEARCH_DELAY_MS = 250;

export default function CandidatesScreen(): ReactElement {
  const { id: openingId } = useLocalSearchParams<{ id: string }>();
  const [filterInput, setFilterInput] = useState<ApplicationFilter>({});
  const search = useDebouncedValue(filterInput.search?.trim(), SEARCH_DELAY_MS);
  const filter = { ...filterInput, search: search === '' ? undefined : search };
  const selection = useSelection();
  const { data: overview } = useApplicationOverview(openingId);
  const applications = useApplications(openingId, filter);
  const rows = applications.data?.pages.flatMap((page) => page.items) ?? [];

  function changeFilter(changedFilter: ApplicationFilter): void {
    setFilterInput(changedFilter);
    // A selected row that the filter hides would be decided unseen.
    if (selection.rows) selection.select([]);
  }

  return (
    <Screen
      scroll={false}
      header={<CandidatesHeader overview={overview} loadedRows={rows} selection={selection} />}
      footer={selection.rows && <BulkDecisionBar selection={selection} />}
    >
      <PagedList
        query={applications}
        gap={0}
        extraData={[selection.rows, filter]}
        keyExtractor={(row) => row.id}
        header={
          <Column style={rows.length > 0 && styles.tableHeader}>
            <OpeningLinks openingId={openingId} />
            {!!overview?.totalCount && (
              <CandidateFilters overview={overview} filter={filterInput} onChange={changeFilter} />
            )}
            {rows.length > 0 && <CandidateTableHeader />}
          </Column>
        }
        renderItem={(row) => (
          <CandidateRow
            application={row}
            isSelected={selection.rows?.some(({ id }) => id === row.id)}
            onPress={() =>
              selection.rows
                ? selection.toggle(row)
                : router.push(getApplicationHref(row.id, filter))
            }
            onLongPress={() => selection.toggle(row)}
          />
        )}
        skeleton={<SkeletonList count={7} height={56} />}
        empty={
          <NoCandidates
            openingId={openingId}
            isFiltered={isFilterActive(filter)}
            onClearFilter={() => changeFilter({ sort: filter.sort })}
          />
        }
      />
    </Screen>
  );
}

// Cancels the space below the list's header, so that the rows follow the column titles.
const styles = StyleSheet.create({ tableHeader: { marginBottom: -spacing.lg } });
