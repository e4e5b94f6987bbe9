import type { Funnel } from '@spotlit/common/api';
import { computeFunnelStages } from '@spotlit/common/applications/charts';
import { brandGradient, colors, radii } from '@spotlit/common/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

export function FunnelChart({ funnel }: { funnel: Funnel }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  return (
    <Card variant="secondary">
      {computeFunnelStages(funnel).map(({ stage, count, fraction, conversion }) => (
        <Column key={stage} gap="xs" accessible>
          <Row gap="sm">
            <Text variant="small" color="secondary" style={styles.label}>
              {t(`labels.analyticsStage.${stage}`)}
            </Text>
            {conversion !== null && (
              <Text variant="caption" color="muted" tabular>
                {formatPercent(conversion)}
              </Text>
            )}
            <Text variant="bodyStrong" align="right" tabular style={styles.count}>
              {formatNumber(count)}
            </Text>
          </Row>
          <View style={styles.track}>
            <LinearGradient
              colors={brandGradient}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={[styles.bar, { width: `${fraction * 100}%` }]}
            />
          </View>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  count: { minWidth: 32 },
  track: { height: 14, borderRadius: radii.pill, backgroundColor: colors.surfaceSecondary },
  bar: { height: '100%', borderRadius: radii.pill },
});
