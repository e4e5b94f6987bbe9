import { colors, radii, sizes, spacing, tones } from '@spotlit/common/tokens';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { ChipRow } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A checkbox when `selected` is given, and otherwise a button. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  disabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = selected ? 'primary' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color="muted" />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  selected: Value | readonly Value[];
  /** Receives the pressed chip's value, whether or not it was selected. */
  onSelect: (value: Value) => void;
  /** One line that scrolls from screen edge to screen edge, instead of wrapping. */
  scrollable?: boolean;
  /** Wraps into this many columns of equal width. */
  columnCount?: number;
}

/** A scrollable group opens with its selected chip at most this far from the left edge. */
const SELECTED_CHIP_OFFSET = 130;

export function ChipGroup<Value extends string | number | null | undefined>({
  options,
  selected,
  onSelect,
  scrollable,
  columnCount,
}: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  // columnCount + 1 cells of this basis overflow by their gaps, so a row holds columnCount cells.
  const cellStyle = columnCount
    ? ({ flexGrow: 1, flexBasis: `${100 / (columnCount + 1)}%` } as const)
    : undefined;

  function scrollToChipOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_OFFSET);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const chips = options.map(({ value, label, icon }) => (
    <View
      key={String(value)}
      onLayout={scrollable && value === selected ? scrollToChipOnce : undefined}
      style={[styles.cell, cellStyle]}
    >
      <Chip
        label={label}
        icon={icon}
        selected={Array.isArray(selected) ? selected.includes(value) : selected === value}
        onPress={() => onSelect(value)}
      />
    </View>
  ));
  if (!scrollable) return <ChipRow>{chips}</ChipRow>;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cell: { maxWidth: '100%' },
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  selected: { borderColor: colors.brand, backgroundColor: tones.brand.tint },
  label: { flexShrink: 1 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
