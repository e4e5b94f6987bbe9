import { radii, spacing, tones, type Tone } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="captionStrong" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its own width in a column, and lets a row align it.
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
