import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

/** Moves the app to the background or the foreground. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

afterEach(() => focusManager.setFocused(undefined));
