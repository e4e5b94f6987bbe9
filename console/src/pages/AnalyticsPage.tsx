import type { AnalyticsScope } from '@spotlit/common/api';
import { useAnalytics } from '@spotlit/common/queries/analytics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyticsCharts } from '@/components/analytics/AnalyticsCharts';
import { useCurrentOpening } from '@/components/openings/OpeningLayout';
import { QueryState } from '@/components/ui/states';
import { Tabs } from '@/components/ui/Tabs';

export function AnalyticsPage(): ReactElement {
  const { t } = useTranslation();
  const opening = useCurrentOpening();
  const [scope, setScope] = useState<AnalyticsScope>('opening');
  return (
    <QueryState query={useAnalytics(opening.id, scope)}>
      {(analytics) => (
        <>
          {analytics.positionOpeningCount > 1 && (
            <div className="self-start">
              <Tabs
                label={t('analytics.scope')}
                options={[
                  { value: 'opening', label: t('analytics.thisOpening') },
                  {
                    value: 'position',
                    label: t('analytics.allOpenings', { count: analytics.positionOpeningCount }),
                  },
                ]}
                value={scope}
                onChange={setScope}
              />
            </div>
          )}
          <AnalyticsCharts analytics={analytics} />
        </>
      )}
    </QueryState>
  );
}
