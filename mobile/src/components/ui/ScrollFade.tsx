import { colors, spacing } from '@spotlit/common/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** Content needs this much bottom padding to scroll clear of the fade. */
export const SCROLL_FADE_HEIGHT = spacing.lg;

/** Place it directly after a ScrollView, whose last line then fades out instead of being cut. */
export function ScrollFade(): ReactElement {
  return <LinearGradient colors={[colors.transparent, colors.background]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: { height: SCROLL_FADE_HEIGHT, marginTop: -SCROLL_FADE_HEIGHT, pointerEvents: 'none' },
});
