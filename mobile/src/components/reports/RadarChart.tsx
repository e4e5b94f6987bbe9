import type { CompetencyScore } from '@spotlit/common/api';
import { buildRadarGeometry, type Point } from '@spotlit/common/reports/radar';
import { getScoreTone } from '@spotlit/common/scores';
import { colors, spacing, tones } from '@spotlit/common/tokens';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

const INITIAL_WIDTH = 320;
const MAX_RADIUS = 110;
const SIDE_LABEL_WIDTHS = { en: 86, zh: 68 };
const SIDE_LABEL_SHIFT = 0.12;
const LABEL_HEIGHT = 56;
const VERTICAL_MARGIN = 46;
const TEXT_ALIGNMENTS = { top: 'center', bottom: 'center', left: 'right', right: 'left' } as const;

function getLabelFrame(
  side: keyof typeof TEXT_ALIGNMENTS,
  { x, y }: Point,
  center: Point,
): ViewStyle {
  if (side === 'top') {
    return { left: 0, right: 0, top: y - LABEL_HEIGHT, justifyContent: 'flex-end' };
  }
  if (side === 'bottom') return { left: 0, right: 0, top: y };
  const edges =
    side === 'right'
      ? { left: x, right: spacing.xs }
      : { left: spacing.xs, right: 2 * center.x - x };
  // The higher or lower an axis ends, the further its label moves to clear the outer ring.
  const shiftY = (y - center.y) * SIDE_LABEL_SHIFT;
  return { ...edges, top: y + shiftY - LABEL_HEIGHT / 2, justifyContent: 'center' };
}

export function RadarChart({ scores }: { scores: CompetencyScore[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const gradientId = useId();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const radius = Math.min(MAX_RADIUS, width / 2 - SIDE_LABEL_WIDTHS[language]);
  const center = { x: width / 2, y: radius + VERTICAL_MARGIN };
  const entries = scores.map(({ competency, score }) => ({
    name: t(`labels.competency.${competency}`),
    score,
  }));
  const { axes, rings, polygon } = buildRadarGeometry(entries, center, radius);
  const height = Math.max(...axes.map(({ end }) => end.y + VERTICAL_MARGIN));

  return (
    <View
      accessible
      role="img"
      aria-label={t('reports.radarLabel', {
        scores: entries.map(({ name, score }) => `${name} ${score}`).join(', '),
      })}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brand} stopOpacity={0.65} />
            <Stop offset="1" stopColor={colors.brandAccent} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        {rings.map((points, index) => (
          <Polygon key={index} points={points} fill="none" stroke={colors.border} />
        ))}
        {axes.map(({ name, end }) => (
          <Line
            key={name}
            x1={center.x}
            y1={center.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.surface}
          />
        ))}
        <Polygon
          points={polygon}
          fill={`url(#${gradientId})`}
          stroke={colors.brandText}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {axes.map(({ name, score, scorePoint }) => (
          <Circle
            key={name}
            cx={scorePoint.x}
            cy={scorePoint.y}
            r={4.5}
            fill={tones[getScoreTone(score)].solid}
            stroke={colors.text}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      {axes.map(({ name, score, labelAnchor, labelSide }) => {
        const textProps = { align: TEXT_ALIGNMENTS[labelSide], maxFontSizeMultiplier: 1.1 };
        return (
          <View key={name} style={[styles.label, getLabelFrame(labelSide, labelAnchor, center)]}>
            <Text
              {...textProps}
              variant="caption"
              color="secondary"
              numberOfLines={2}
              adjustsFontSizeToFit
            >
              {name}
            </Text>
            <Text {...textProps} variant="button" color={getScoreTone(score)}>
              {score}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', height: LABEL_HEIGHT } });
