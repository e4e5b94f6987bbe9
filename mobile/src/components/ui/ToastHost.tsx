import { colors, radii, sizes, spacing } from '@spotlit/common/tokens';
import { useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Button } from './Button';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ToastOptions } from './toast';

const ICONS = {
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'time',
  danger: 'alert-circle',
} as const;

function ToastContent({ text1, isVisible, hide, props }: ToastConfigParams<ToastOptions>) {
  const { tone = 'success', action } = props ?? {};
  const isTabScreen = useSegments().some((segment) => segment === '(tabs)');

  useEffect(() => {
    if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  if (!isVisible) return null;
  return (
    <Row
      gap="sm"
      role="status"
      style={[
        styles.toast,
        isTabScreen ? styles.overTabTitle : styles.besideBackButton,
        action ? styles.withAction : styles.passive,
      ]}
    >
      <Icon name={ICONS[tone]} size={22} color={tone} />
      <Text variant="small" style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Button
          title={action.label}
          variant="ghost"
          size="small"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { app: (params) => <ToastContent {...params} /> };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // Over the header's title, so that it hides neither the content nor the back button.
  return <Toast type="app" config={TOAST_CONFIG} topOffset={Math.max(top, spacing.sm)} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: sizes.input,
    marginRight: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  // A tab screen has no back button, and its title starts further left and lower.
  overTabTitle: { marginLeft: spacing.md, marginTop: spacing.sm },
  besideBackButton: { marginLeft: sizes.touchTarget },
  withAction: { paddingRight: spacing.xs },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
});
