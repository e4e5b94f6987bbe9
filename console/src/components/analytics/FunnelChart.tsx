import type { Funnel } from '@spotlit/common/api';
import { computeFunnelStages } from '@spotlit/common/applications/charts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/hooks/useFormatter';

export function FunnelChart({ funnel }: { funnel: Funnel }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  return (
    <ol className="grid grid-cols-4 gap-6 tabular-nums">
      {computeFunnelStages(funnel).map(({ stage, count, fraction, conversion }) => (
        <li key={stage} className="space-y-1.5">
          <p className="text-secondary">{t(`labels.analyticsStage.${stage}`)}</p>
          <p className="flex items-baseline justify-between">
            <span className="font-heading text-display font-bold">{formatNumber(count)}</span>
            {conversion !== null && <span className="text-muted">{formatPercent(conversion)}</span>}
          </p>
          <ProgressBar label={t(`labels.analyticsStage.${stage}`)} progress={fraction} />
        </li>
      ))}
    </ol>
  );
}
