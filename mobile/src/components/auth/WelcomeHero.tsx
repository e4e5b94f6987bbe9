import { durations, spacing } from '@spotlit/common/tokens';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BrandMark } from '@/components/ui/BrandMark';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

const RISE_DISTANCE = 36;
const MARK_HEIGHT_RATIO = 0.17;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.normal, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return (
    <Column gap="sm" align="center" justify="center" style={styles.hero}>
      <Animated.View style={riseStyle}>
        <BrandMark size={height * MARK_HEIGHT_RATIO} />
      </Animated.View>
      <Text variant="display" role="heading" style={styles.name}>
        {t('common.appName')}
      </Text>
      <Text color="secondary" align="center" style={styles.promise}>
        {t('auth.welcome.promise')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  name: { marginTop: spacing.sm, fontSize: 42, lineHeight: 52 },
  promise: { maxWidth: 260 },
});
