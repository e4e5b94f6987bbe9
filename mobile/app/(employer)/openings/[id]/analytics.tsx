import type { AnalyticsScope } from '@spotlit/common/api';
import { useAnalytics } from '@spotlit/common/queries/analytics';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyticsCharts } from '@/components/analytics/AnalyticsCharts';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useLanguage } from '@/i18n/language';

export default function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [scope, setScope] = useState<AnalyticsScope>('opening');
  const query = useAnalytics(id, scope);
  const { opening, position, positionOpeningCount = 1 } = query.data ?? {};

  return (
    <Screen
      header={
        <Header
          title={t('analytics.title')}
          subtitle={scope === 'opening' ? opening?.title : position?.title[language]}
        />
      }
      toolbar={
        positionOpeningCount > 1 && (
          <SegmentedControl
            label={t('analytics.scope')}
            value={scope}
            onChange={setScope}
            options={[
              { value: 'opening', label: t('analytics.thisOpening') },
              {
                value: 'position',
                label: t('analytics.allOpenings', { count: positionOpeningCount }),
              },
            ]}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<SkeletonList count={3} height={180} />}>
        {(analytics) => <AnalyticsCharts analytics={analytics} />}
      </QueryState>
    </Screen>
  );
}
