import type { Funnel } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

const STAGES = [
  { stage: 'invited', tone: 'info' },
  { stage: 'completed', tone: 'brand' },
  { stage: 'shortlisted', tone: 'success' },
] as const;

export function FunnelSummary({ funnel }: { funnel: Funnel }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Row align="flex-end">
      {STAGES.map(({ stage, tone }) => (
        <Column key={stage} gap="xs" fill>
          <Column gap="none">
            <Text variant="title" tabular>
              {formatNumber(funnel[stage])}
            </Text>
            <Text variant="caption" color="muted">
              {t(`openings.funnel.${stage}`)}
            </Text>
          </Column>
          <View aria-hidden>
            <ProgressBar
              progress={funnel[stage] / Math.max(1, funnel.invited)}
              label={t(`openings.funnel.${stage}`)}
              tone={tone}
              height={4}
            />
          </View>
        </Column>
      ))}
    </Row>
  );
}
