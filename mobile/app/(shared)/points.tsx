import { usePointsEntries } from '@spotlit/common/queries/points';
import { spacing } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from '@/components/points/BalanceCard';
import { PointsEntryRow } from '@/components/points/PointsEntryRow';
import { WaysToEarn } from '@/components/points/WaysToEarn';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

export default function PointsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('points.title')}
          actions={
            <Button
              variant="ghost"
              size="small"
              title={t('points.redemptions.title')}
              onPress={() => router.push('/redemptions')}
            />
          }
        />
      }
    >
      <PagedList
        query={usePointsEntries()}
        gap={spacing.lg}
        keyExtractor={({ id }) => id}
        renderItem={(entry) => <PointsEntryRow entry={entry} />}
        header={
          <Column gap="xl">
            <BalanceCard />
            <WaysToEarn />
            <Section title={t('points.history.title')} />
          </Column>
        }
        empty={
          <EmptyState
            compact
            icon="star-outline"
            tone="warning"
            title={t('points.history.emptyTitle')}
            message={t('points.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
