import { colors, radii, spacing } from '@spotlit/common/tokens';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Column, Row } from './Flex';

const PULSE_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
  children?: ReactNode;
}

export function Skeleton({
  height,
  width,
  radius = radii.card,
  children,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius, backgroundColor: colors.surfaceSecondary },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}

/** The outline of an icon, a title and a subtitle. */
function RowOutline() {
  return (
    <Row style={styles.row}>
      <View style={[styles.shape, styles.icon]} />
      <Column gap="sm" fill>
        <View style={[styles.shape, styles.title]} />
        <View style={[styles.shape, styles.subtitle]} />
      </Column>
    </Row>
  );
}

interface SkeletonListProps {
  count?: number;
  height?: number;
}

export function SkeletonList({ count = 5, height = 76 }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height}>
          <RowOutline />
        </Skeleton>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, maxHeight: 114, paddingHorizontal: spacing.lg },
  shape: { borderRadius: radii.pill, backgroundColor: colors.surface },
  icon: { width: 40, height: 40 },
  title: { width: '70%', height: 12 },
  subtitle: { width: '45%', height: 10 },
});
