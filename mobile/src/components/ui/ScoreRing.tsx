import { getScoreBand, getScoreTone } from '@spotlit/common/scores';
import { colors, tones, type Tone } from '@spotlit/common/tokens';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useLanguage } from '@/i18n/language';

import { Text } from './Text';

interface ScoreRingProps {
  /** 0 to 100, or null when nothing was scored. */
  score: number | null;
  /** The large ring counts up and holds the word. The small one has the word below it. */
  size?: 'small' | 'large';
  /** For a caller that places the ScoreBand itself. */
  hideBand?: boolean;
}

const GEOMETRY = {
  small: { diameter: 48, strokeWidth: 4, fontSize: 17 },
  large: { diameter: 168, strokeWidth: 12, fontSize: 54 },
};
/** Fits the longest word under a small ring, so that the rings of a list line up. */
const MIN_WIDTHS = { en: 72, zh: 48 };
const COUNT_UP_MS = 800;

/** Returns a fraction that eases from 0 to 1 after mounting, or 1 at once when not enabled. */
function useCountUpProgress(isEnabled: boolean): number {
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isEnabled) return;
    let startMs: number | undefined;
    let frameId = requestAnimationFrame(function renderFrame(nowMs) {
      startMs ??= nowMs;
      const elapsed = Math.min(1, (nowMs - startMs) / COUNT_UP_MS);
      setProgress(1 - (1 - elapsed) ** 3);
      if (elapsed < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled]);

  return isEnabled ? progress : 1;
}

function useBand(score: number | null): { band: string; tone: Tone } {
  const { t } = useTranslation();
  if (score === null) return { band: t('common.noScore'), tone: 'neutral' };
  return { band: t(`labels.scoreBand.${getScoreBand(score)}`), tone: getScoreTone(score) };
}

/** The word for a score, in its colour. */
export function ScoreBand({ score, size }: Pick<ScoreRingProps, 'score' | 'size'>): ReactElement {
  const { band, tone } = useBand(score);
  return (
    <Text variant={size === 'large' ? 'label' : 'caption'} color={tone} maxFontSizeMultiplier={1.2}>
      {band}
    </Text>
  );
}

export function ScoreRing({ score, size = 'small', hideBand }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLarge = size === 'large';
  const isMotionReduced = useReducedMotion();
  const displayedScore = (score ?? 0) * useCountUpProgress(isLarge && !isMotionReduced);

  const { diameter, strokeWidth, fontSize } = GEOMETRY[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const { band, tone } = useBand(score);
  const bandText = !hideBand && <ScoreBand score={score} size={size} />;

  return (
    <View
      accessible
      role="img"
      aria-label={score === null ? band : t('common.score', { score, band })}
      style={[styles.container, !hideBand && { minWidth: MIN_WIDTHS[language] }]}
    >
      <View>
        <Svg width={diameter} height={diameter} style={styles.startAtTop}>
          <Circle {...circle} stroke={colors.surface} />
          {displayedScore > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].solid}
              strokeLinecap="round"
              strokeDasharray={`${(circumference * displayedScore) / 100} ${circumference}`}
            />
          )}
        </Svg>
        <View style={styles.center}>
          <Text
            variant="display"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {score === null ? '–' : Math.round(displayedScore)}
          </Text>
          {isLarge && bandText}
        </View>
      </View>
      {!isLarge && bandText}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
