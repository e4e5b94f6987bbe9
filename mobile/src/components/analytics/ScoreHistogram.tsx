import type { Analytics } from '@spotlit/common/api';
import { countByScoreBand } from '@spotlit/common/applications/charts';
import { getScoreTone } from '@spotlit/common/scores';
import { colors, fontSizes, spacing, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { fontFamilies } from '@/components/ui/fonts';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';

type Histogram = Analytics['histogram'];

const CHART_HEIGHT = 190;
const LABEL_HEADROOM = 1.15;
const CHART_THEME = {
  background: colors.transparent,
  plotBackground: colors.transparent,
  grid: colors.surface,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textMuted,
  typography: { fontFamily: fontFamilies.body, axisLabelSize: fontSizes.caption },
};

function renderBar({
  bar: { key, x, y, width, height, raw },
  radius,
}: BarChartRenderBarProps<Histogram[number]>) {
  const fill = tones[getScoreTone(raw?.minScore ?? 0)].solid;
  return <Rect key={key} x={x} y={y} width={width} height={height} rx={radius} fill={fill} />;
}

/** An even number above the tallest bar, which leaves room for that bar's count. */
function computeAxisMaximum(histogram: Histogram): number {
  const maxCount = Math.max(...histogram.map(({ count }) => count));
  return 2 * Math.ceil((maxCount * LABEL_HEADROOM) / 2);
}

export function ScoreHistogram({ histogram }: { histogram: Histogram }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { width: windowWidth } = useWindowDimensions();
  return (
    <Card variant="secondary">
      <Column gap="none">
        <Text variant="caption" color="muted">
          {t('analytics.countAxis')}
        </Text>
        <BarChart
          data={histogram}
          xKey="minScore"
          yKey="count"
          width={windowWidth - 2 * (spacing.screen + spacing.lg)}
          height={CHART_HEIGHT}
          theme={CHART_THEME}
          yDomain={[0, computeAxisMaximum(histogram)]}
          yTickCount={3}
          formatYLabel={(count) =>
            count > 0 && Number.isInteger(count) ? formatNumber(count) : ''
          }
          barRadius={4}
          barWidthRatio={0.8}
          labelStrategy="show"
          showValuesOnTopOfBars
          renderBar={renderBar}
          accessibilityLabel={histogram.map((bin) => t('analytics.bin', bin)).join('; ')}
        />
        <Text variant="caption" color="muted" align="center">
          {t('analytics.scoreAxis')}
        </Text>
      </Column>
      <Row gap="xs" justify="center" wrap>
        {countByScoreBand(histogram).map(({ band, minScore, count }) => (
          <StatusChip
            key={band}
            tone={getScoreTone(minScore)}
            label={`${t(`labels.scoreBand.${band}`)} ${formatNumber(count)}`}
          />
        ))}
      </Row>
    </Card>
  );
}
