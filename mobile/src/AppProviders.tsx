import { configureApiClient } from '@spotlit/common/api/client';
import { createQueryClient } from '@spotlit/common/api/queryClient';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { fontAssets } from '@/components/ui/fonts';
import { setSlowRequestToastVisible, showErrorToast } from '@/components/ui/toast';
import { DeviceAdaptersContext, type DeviceAdapters } from '@/devices/DeviceAdapters';
import { useRealtime } from '@/hooks/useRealtime';
import { restoreLanguage } from '@/i18n/language';
import { createQueryPersistOptions } from '@/stores/queryPersistence';
import { expireSession, restoreSession, useSessionStore } from '@/stores/session';

interface AppProvidersProps {
  apiUrl: string;
  deviceAdapters: DeviceAdapters;
  children: ReactNode;
}

/** Connects the API client, the query cache and the session to the device, then renders children. */
export function AppProviders({
  apiUrl,
  deviceAdapters,
  children,
}: AppProvidersProps): ReactElement | null {
  const { network, notifications, secureStore } = deviceAdapters;
  const [queryClient] = useState(() => createQueryClient(showErrorToast));
  const [persistOptions] = useState(createQueryPersistOptions);
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    configureApiClient({
      baseUrl: apiUrl,
      getToken: () => useSessionStore.getState().token,
      onUnauthorized: expireSession,
      onSlowRequestChange: setSlowRequestToastVisible,
    });
    onlineManager.setEventListener((setOnline) => network.subscribe(apiUrl, setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => {
        setFocused(state === 'active');
      });
      return () => subscription.remove();
    });
  }, [apiUrl, network]);

  useEffect(() => {
    void Promise.allSettled([
      restoreLanguage(),
      restoreSession({ notifications, secureStore, queryClient }),
    ]).then(() => setIsRestored(true));
  }, [notifications, secureStore, queryClient]);

  useRealtime(apiUrl, queryClient);

  if (!isRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <DeviceAdaptersContext value={deviceAdapters}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </DeviceAdaptersContext>
  );
}
