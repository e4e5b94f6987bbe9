import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { getApiUrl } from '@/config';
import { nativeDeviceAdapters } from '@/devices/native';

const apiUrl = getApiUrl();

registerRootComponent(() => <App apiUrl={apiUrl} deviceAdapters={nativeDeviceAdapters} />);
