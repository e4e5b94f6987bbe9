import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { DeviceAdapters } from '@/devices/DeviceAdapters';

// The root layout hides it, once the fonts and the session have loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app');

interface AppProps {
  apiUrl: string;
  deviceAdapters: DeviceAdapters;
}

export function App({ apiUrl, deviceAdapters }: AppProps): ReactElement {
  return (
    <AppProviders apiUrl={apiUrl} deviceAdapters={deviceAdapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
