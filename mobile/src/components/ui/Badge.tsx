import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export function Badge({ count }: { count: number }): ReactElement | null {
  if (count <= 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" tabular maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs + 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brandAccent,
  },
  count: { color: colors.background },
});
