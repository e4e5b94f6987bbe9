import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { colors, radii, spacing } from '@spotlit/common/tokens';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStore } from '@/stores/session';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Input';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /**
   * `auto` fits its children and scrolls them when needed. `full` has a fixed height and gives its
   * children all of it, for a BottomSheetFlatList.
   */
  size?: 'auto' | 'full';
  children: ReactNode;
}

const FULL_SNAP_POINTS = ['92%'];

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessible={false}
    />
  );
}

// The portal outlives its screen by the closing animation. Without this, content that calls
// useCurrentUser would render once more after sign-out.
function SessionBoundary({ userId, children }: { userId?: string; children: ReactNode }) {
  return useSessionStore((session) => session.user?.id) === userId ? children : null;
}

/** Children render in a portal, so a context such as Formik's must be provided inside the sheet. */
export function Sheet({
  visible,
  title,
  onClose,
  size = 'auto',
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const userId = useSessionStore((session) => session.user?.id);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useEffect(() => {
    if (visible === isPresented.current) return;
    isPresented.current = visible;
    Keyboard.dismiss();
    if (visible) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [visible]);

  useEffect(() => {
    if (!visible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [visible, onClose]);

  function handleDismiss(): void {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  const content = (
    <View role="dialog" aria-label={title} aria-modal style={size === 'full' && styles.fill}>
      <Row style={styles.header}>
        <Text variant="heading" role="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" color="muted" label={t('common.close')} onPress={onClose} />
      </Row>
      <View style={size === 'full' ? styles.fill : [styles.body, { marginBottom: insets.bottom }]}>
        <IsInSheetContext value>
          <SessionBoundary userId={userId}>{children}</SessionBoundary>
        </IsInSheetContext>
      </View>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // As one accessibility element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={size === 'auto'}
      maxDynamicContentSize={(windowHeight - insets.top) * 0.92}
      snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      {size === 'full' ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

// The library's own background and handle carry English accessibility labels.
function Background() {
  return <View style={styles.background} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.overlay,
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.xs,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: { paddingLeft: spacing.screen, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  body: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
});
