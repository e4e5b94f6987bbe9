import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { THREAD_APPEARANCE } from './threadAppearance';

interface OrderLinkProps {
  subject: string;
  actionLabel: string;
  onPress: () => void;
}

/** Stays above the messages of an order's thread, so it is shorter than a ListRow. */
export function OrderLink({ subject, actionLabel, onPress }: OrderLinkProps): ReactElement {
  const { icon, tone } = THREAD_APPEARANCE.order;
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} color={tone} />
      <Column gap="none" fill>
        <Text variant="label" color="brand">
          {actionLabel}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {subject}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceSecondary,
  },
});
