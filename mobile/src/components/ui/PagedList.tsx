import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { Page, PagedQuery } from '@spotlit/common/api/queryClient';
import { colors, spacing } from '@spotlit/common/tokens';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ErrorState } from './ErrorState';
import { QueryState } from './QueryState';
import { useBottomInset } from './Screen';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, 'extraData' | 'getItemType'> {
  query: PagedQuery<Page<Item>>;
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: ReactNode;
  /** Scrolls with the items, and also shows while they load. */
  header?: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
  /** Lays the items out in two columns. */
  grid?: boolean;
}

function getCellStyle(index: number, gap: number): ViewStyle {
  return { flexGrow: 1, [index % 2 === 0 ? 'paddingRight' : 'paddingLeft']: gap / 2 };
}

/** An endless list with all of its states. Place it in <Screen scroll={false}>. */
export function PagedList<Item>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  gap = spacing.md,
  grid = false,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.section;
  const refreshControl = usePullToRefresh(() => query.refetch());
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      numColumns={grid ? 2 : 1}
      renderItem={({ item, index }) => (
        <View style={[{ paddingBottom: gap }, grid && getCellStyle(index, gap)]}>
          {renderItem(item, index)}
        </View>
      )}
      // The default holds the first item in place, which would hide an item that arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      indicatorStyle="white"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
          )}
          {query.isFetchNextPageError && (
            <ErrorState compact error={query.error} onRetry={() => query.fetchNextPage()} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  header: { gap: spacing.xl, paddingBottom: spacing.lg },
});
