import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { BackHandler, TextInput } from 'react-native';

import { App } from '@/App';

import { previewDeviceAdapters } from './devices';
import { DevPanel } from './DevPanel';

// The Playwright configuration sets this entry, so that one export works with any server.
const apiUrl =
  localStorage.getItem('preview.apiUrl') ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${location.hostname}:4000`;

// BottomSheetTextInput calls this, and react-native-web does not define it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
// react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove: () => undefined });

const styleSheet = document.createElement('style');
styleSheet.textContent = `
  body { background: black; color-scheme: dark; }
  #root { max-width: 480px; margin: 0 auto; }
  input, textarea { outline: none; }
  div:has(> input[role='switch']) > div + div { background-color: white !important; }
`;
document.head.append(styleSheet);

registerRootComponent(() => (
  <>
    <App apiUrl={apiUrl} deviceAdapters={previewDeviceAdapters} />
    <DevPanel apiUrl={apiUrl} />
  </>
));
