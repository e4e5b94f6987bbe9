import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { colors } from '@spotlit/common/tokens';
import { DarkTheme, Stack, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RouteGuard } from '@/components/navigation/RouteGuard';
import { SignedInTasks } from '@/components/navigation/SignedInTasks';
import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionStore } from '@/stores/session';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

// The groups have no layouts of their own, so that all screens share this one stack and history.
export default function RootLayout(): ReactElement {
  const userId = useSessionStore((session) => session.user?.id);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <ConfirmProvider>
          <BottomSheetModalProvider>
            <Stack
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, navigation, children }) => (
                <RouteGuard
                  routeName={route.name}
                  onDenied={() => navigation.reset({ index: 0, routes: [{ name: 'index' }] })}
                >
                  {children}
                </RouteGuard>
              )}
            />
            {userId && <SignedInTasks key={userId} />}
          </BottomSheetModalProvider>
        </ConfirmProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashTitle')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
