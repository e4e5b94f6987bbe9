import { usePoints } from '@spotlit/common/queries/points';
import { radii, sizes, spacing, tones } from '@spotlit/common/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';

/** The points balance, which opens Points. Renders nothing until the balance is known. */
export function PointsChip(): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const balance = usePoints().data?.balance;
  if (balance === undefined) return null;

  return (
    <Touchable
      aria-label={t('home.points', { count: balance })}
      onPress={() => router.push('/points')}
      style={styles.chip}
    >
      <Icon name="star" size={16} color="warning" />
      <Text variant="button" color="warning" tabular>
        {formatNumber(balance)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: tones.warning.tint,
  },
});
