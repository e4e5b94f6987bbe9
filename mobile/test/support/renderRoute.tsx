import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ChangeTopic, User } from '@spotlit/common/api';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, usePathname } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import { useSignInStore } from '@/stores/signIn';

import { hasStub, stubApi } from './api';
import { createFakeDevices, type FakeDevices } from './devices';
import { serverEvents } from './socketMock';
import { candidate } from './users';

interface RenderOptions {
  /** null renders signed out. Defaults to a candidate. */
  user?: User | null;
  /** Pass devices to change a fake before the first render, or to keep them across a restart. */
  devices?: FakeDevices;
}

let currentPathname = '';

function PathnameRecorder({ children }: { children?: ReactNode }): ReactNode {
  const pathname = usePathname();
  useEffect(() => {
    currentPathname = pathname;
  }, [pathname]);
  return children;
}

export function getPathname(): string {
  return currentPathname;
}

/** Starts the whole app at href, with fake timers, fake devices and the stubbed API. */
export async function renderRoute(
  href: string,
  { user = candidate, devices = createFakeDevices() }: RenderOptions = {},
): Promise<{ devices: FakeDevices }> {
  jest.useFakeTimers();
  useSignInStore.setState(useSignInStore.getInitialState());
  if (user) {
    await devices.secureStore.setItem('session', JSON.stringify({ token: 'token', user }));
    await AsyncStorage.setItem('language', user.language);
    if (!hasStub('getMe')) stubApi('getMe', user);
  }

  render(
    <AppProviders apiUrl="http://api.test" deviceAdapters={devices}>
      <ExpoRoot context={getMockContext('./app')} location={href} wrapper={PathnameRecorder} />
    </AppProviders>,
  );
  await advanceTime(0);
  return { devices };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Delivers the server's real-time event for topic. */
export async function emitChange(topic: ChangeTopic): Promise<void> {
  await act(async () => void serverEvents.emit('change', { topic }));
}
