import { useRecentPositions } from '@spotlit/common/queries/positions';
import { spacing } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PositionBrowser } from '@/components/positions/PositionBrowser';
import { usePositions } from '@/components/positions/usePositions';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useFormatter } from '@/hooks/useFormatter';

export default function PositionPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const query = usePositions();
  const recentPositions = useRecentPositions().data;
  const [searchText, setSearchText] = useState('');
  const count = query.data?.length;
  const subtitle = count ? t('positions.subtitle', { count, total: formatNumber(count) }) : '';

  return (
    <Screen
      scroll={false}
      header={<Header title={t('positions.title')} subtitle={subtitle} />}
      toolbar={
        <SearchField
          placeholder={t('positions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryState
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonList count={8} height={64} />
          </View>
        }
      >
        {(positions) => (
          <PositionBrowser
            positions={positions}
            recentPositions={recentPositions}
            searchText={searchText}
            onClearSearch={() => setSearchText('')}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.screen } });
