import { colors, spacing } from '@spotlit/common/tokens';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Glow } from './Glow';
import { SCROLL_FADE_HEIGHT, ScrollFade } from './ScrollFade';
import { StatusBanners } from './StatusBanners';

interface ScreenProps {
  header?: ReactNode;
  /** Stays between the header and the content: a search field, filters or segments. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home indicator: the primary action. */
  footer?: ReactNode;
  /** With false, children fill the screen without padding, as a list needs. */
  scroll?: boolean;
  glow?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Returns the height that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight ?? bottom;
}

export function Screen({
  header,
  toolbar,
  footer,
  scroll = true,
  glow = false,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = footer ? SCROLL_FADE_HEIGHT : bottomInset + spacing.section;

  return (
    <View style={[styles.screen, { paddingTop: Math.max(top, spacing.sm) }]}>
      {glow && <Glow />}
      {/* Android is edge to edge, so it no longer resizes the window for the keyboard either. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -bottomInset : 0}
        style={styles.fill}
      >
        {header}
        <StatusBanners />
        {!!toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {scroll && !!footer && <ScrollFade />}
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  content: {
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
