import { useRedemptions } from '@spotlit/common/queries/points';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RedemptionCard } from '@/components/points/RedemptionCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';

export default function RedemptionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen scroll={false} header={<Header title={t('points.redemptions.title')} />}>
      <PagedList
        query={useRedemptions()}
        keyExtractor={({ id }) => id}
        renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('points.redemptions.emptyTitle')}
            message={t('points.redemptions.emptyMessage')}
            action={{
              label: t('points.redemptions.browse'),
              onPress: () => router.push('/rewards'),
            }}
          />
        }
      />
    </Screen>
  );
}
