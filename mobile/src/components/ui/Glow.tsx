import { colors } from '@spotlit/common/tokens';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** The soft spotlight behind the top of a screen. */
export function Glow(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx="50" cy="0" r="100" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.brand} stopOpacity={0.4} />
            <Stop offset="0.35" stopColor={colors.brand} stopOpacity={0.19} />
            <Stop offset="0.7" stopColor={colors.brand} stopOpacity={0.05} />
            <Stop offset="1" stopColor={colors.brand} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 460, pointerEvents: 'none' },
});
