import type { CompetencyScore } from '@spotlit/common/api';
import { buildRadarGeometry } from '@spotlit/common/reports/radar';
import { getScoreTone } from '@spotlit/common/scores';
import { colors, tones } from '@spotlit/common/tokens';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/language';

import { getLabelLayout, getRadarLayout, LABEL_HEIGHT } from './radarLayout';

const INITIAL_WIDTH = 320;

export function RadarChart({ scores }: { scores: CompetencyScore[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const gradientId = useId();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const layout = getRadarLayout(width, scores.length, language);
  const { center, radius, bottomMargin } = layout;
  const entries = scores.map(({ competency, score }) => ({
    name: t(`labels.competency.${competency}`),
    score,
  }));
  const { axes, rings, polygon } = buildRadarGeometry(entries, center, radius);
  const height = Math.max(...axes.map(({ end }) => end.y + bottomMargin));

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
      {axes.map(({ name, score, ...axis }) => {
        const { align, frame } = getLabelLayout(axis, layout);
        const textProps = { align, maxFontSizeMultiplier: 1.1 };
        return (
          <View key={name} style={[styles.label, frame]}>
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
