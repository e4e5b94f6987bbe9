import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { colors, fontSizes, spacing } from '@spotlit/common/tokens';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies } from './fonts';

export const IsInSheetContext = createContext(false);

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input in the app's font and colours, without a box or a label. */
export function Input({ style, ...props }: InputProps): ReactElement {
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useContext(IsInSheetContext);
  const Component = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Component
      keyboardAppearance="dark"
      placeholderTextColor={colors.textPlaceholder}
      selectionColor={colors.brand}
      maxFontSizeMultiplier={1.5}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.body,
    fontSize: fontSizes.body,
  },
});
