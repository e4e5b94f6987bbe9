import type { Reward, RewardIcon } from '@spotlit/common/api';
import { colors, radii, tones, type Tone } from '@spotlit/common/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

const ARTWORK: Record<RewardIcon, { name: IconName; tone: Tone }> = {
  document: { name: 'document-text', tone: 'brand' },
  chat: { name: 'chatbubbles', tone: 'info' },
  compass: { name: 'compass', tone: 'success' },
  shield: { name: 'shield-checkmark', tone: 'success' },
  book: { name: 'book', tone: 'warning' },
  cup: { name: 'cafe', tone: 'danger' },
  bag: { name: 'bag-handle', tone: 'info' },
  headset: { name: 'headset', tone: 'brand' },
  light: { name: 'bulb', tone: 'warning' },
  gift: { name: 'gift', tone: 'danger' },
};

const RING_SCALES = [0.7, 1.1, 1.6];

interface RewardArtProps {
  reward: Pick<Reward, 'icon'>;
  height: number;
  /** Defaults to the available width. */
  width?: number;
}

export function RewardArt({ reward, height, width }: RewardArtProps): ReactElement {
  const { name, tone } = ARTWORK[reward.icon];
  const { solid, tint } = tones[tone];
  return (
    <LinearGradient
      aria-hidden
      colors={[solid, tint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.art, { height, width }]}
    >
      {RING_SCALES.map((scale) => (
        <View
          key={scale}
          style={[styles.ring, { width: height * scale, height: height * scale }]}
        />
      ))}
      <Icon name={name} size={Math.round(height * 0.4)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  art: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSecondary,
  },
});
