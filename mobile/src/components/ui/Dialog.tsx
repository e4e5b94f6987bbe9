import { colors, radii, spacing } from '@spotlit/common/tokens';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { IsInSheetContext } from './Input';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called by Android's back button and by a press outside the dialog. */
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal dialog that is open while mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View onAccessibilityEscape={onClose} style={styles.dialog}>
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            {!!message && (
              <Text color="secondary" align="center" style={styles.message}>
                {message}
              </Text>
            )}
            <IsInSheetContext value={false}>{children}</IsInSheetContext>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.screen,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  message: { marginBottom: spacing.sm },
});
