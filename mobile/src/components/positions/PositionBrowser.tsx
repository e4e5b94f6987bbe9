import { FlashList } from '@shopify/flash-list';
import type { Industry, PositionSummary } from '@spotlit/common/api';
import { groupByIndustry } from '@spotlit/common/positions/groups';
import { colors, spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { useBottomInset } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useLanguage } from '@/i18n/language';

import { getPracticeHref } from './getPracticeHref';
import { PositionRow } from './PositionRow';
import { PositionSearchEmpty } from './PositionSearchEmpty';
import { usePositionSearch } from './usePositionSearch';

interface PositionBrowserProps {
  positions: PositionSummary[];
  recentPositions: PositionSummary[] | undefined;
  searchText: string;
  onClearSearch: () => void;
  onRefresh: () => Promise<unknown>;
}

type ListItem =
  | { type: 'header'; key: string; title: string; count: number }
  | { type: 'position'; key: string; position: PositionSummary; showsIndustry: boolean };

function buildSection(
  title: string,
  positions: PositionSummary[],
  showsIndustry: boolean,
): ListItem[] {
  if (positions.length === 0) return [];
  return [
    { type: 'header', key: title, title, count: positions.length },
    ...positions.map((position): ListItem => {
      return { type: 'position', key: `${title}:${position.id}`, position, showsIndustry };
    }),
  ];
}

/** Recent positions and the industries under sticky headers, or else the search results. */
export function PositionBrowser({
  positions,
  recentPositions,
  searchText,
  onClearSearch,
  onRefresh,
}: PositionBrowserProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const paddingBottom = useBottomInset() + spacing.section;
  const refreshControl = usePullToRefresh(onRefresh);
  const [industry, setIndustry] = useState<Industry | null>(null);
  const search = usePositionSearch(positions, searchText);
  const groups = useMemo(() => groupByIndustry(positions, language), [positions, language]);

  const items = useMemo(() => {
    if (search.status !== 'idle') {
      const title = t(search.status === 'corrected' ? 'positions.corrected' : 'positions.results');
      return buildSection(title, search.results, true);
    }
    return [
      ...buildSection(t('positions.recent'), industry ? [] : (recentPositions ?? []), true),
      ...groups
        .filter((group) => industry === null || group.industry === industry)
        .flatMap((group) =>
          buildSection(t(`labels.industry.${group.industry}`), group.positions, false),
        ),
    ];
  }, [search, groups, industry, recentPositions, t]);
  const headerIndexes = useMemo(
    () => items.flatMap(({ type }, index) => (type === 'header' ? index : [])),
    [items],
  );

  const industryOptions = groups.map((group) => ({
    value: group.industry,
    label: t(`labels.industry.${group.industry}`),
  }));
  return (
    <>
      {search.status === 'idle' && (
        <View style={styles.filters}>
          <ChipGroup
            scrollable
            options={[{ value: null, label: t('common.all') }, ...industryOptions]}
            selected={industry}
            onSelect={setIndustry}
          />
        </View>
      )}
      <FlashList
        // A new key returns the list to its top, where the best match is.
        key={`${industry}:${searchText}`}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        stickyHeaderIndices={headerIndexes}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        indicatorStyle="white"
        contentContainerStyle={{ paddingBottom }}
        ListEmptyComponent={
          <View style={styles.empty}>
            <PositionSearchEmpty search={search} onClear={onClearSearch} />
          </View>
        }
      />
    </>
  );
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'header') {
    return (
      <Row justify="space-between" style={styles.header}>
        <Text variant="button" role="heading">
          {item.title}
        </Text>
        <Text variant="small" color="muted" tabular>
          {item.count}
        </Text>
      </Row>
    );
  }
  return (
    <View style={styles.row}>
      <PositionRow
        position={item.position}
        showsIndustry={item.showsIndustry}
        onPress={() => router.push(getPracticeHref(item.position.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.screen },
  header: {
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  row: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  empty: { padding: spacing.screen },
});
