import { spacing } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && styles.fill, wrap && styles.wrap, style]} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactElement {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
