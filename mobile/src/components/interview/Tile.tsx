import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

/** A rounded frame for a picture, as in a video call. */
export function Tile({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.tile, style]} />;
}

interface TileLabelProps {
  text: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A caption that stays legible over any picture. */
export function TileLabel({ text, leading, trailing }: TileLabelProps): ReactElement {
  return (
    <Row gap="sm" style={styles.label}>
      {leading}
      <Text variant="captionStrong" tabular maxFontSizeMultiplier={1.3} style={styles.labelText}>
        {text}
      </Text>
      {trailing}
    </Row>
  );
}

export const tileStyles = StyleSheet.create({
  topRow: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'none',
  },
  bottomRow: { position: 'absolute', bottom: spacing.md, left: spacing.md, right: spacing.md },
});

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  label: {
    flexShrink: 1,
    minHeight: 30,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.glass,
  },
  labelText: { flexShrink: 1 },
});
