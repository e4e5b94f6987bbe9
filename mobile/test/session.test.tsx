import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUserStore, loadUserStores } from '@/stores/createUserStore';
import { endSession, useSessionStore } from '@/stores/session';

import { getRequests, stubApi, stubApiError, stubApiPending } from './support/api';
import { createFakeDevices } from './support/devices';
import { company, opening } from './support/openings';
import {
  advanceTime,
  emitChange,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin, candidate, expert } from './support/users';

describe('a 401', () => {
  beforeEach(() => stubApiError('getMe', 401, 'unauthorized'));

  test('returns the user to Welcome with the reason', async () => {
    await renderRoute('/me');

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/welcome');
  });

  test('clears the stored token', async () => {
    const { devices } = await renderRoute('/me');

    await waitFor(async () => expect(await devices.secureStore.getItem('session')).toBeNull());
  });
});

describe('offline', () => {
  async function renderOffline() {
    const devices = createFakeDevices();
    await devices.network.setOnline(false);
    return renderRoute('/me', { devices });
  }

  test('shows the banner and sends no request', async () => {
    await renderOffline();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(getRequests('getMe')).toEqual([]);
  });

  test('hides the banner and loads on reconnect', async () => {
    const { devices } = await renderOffline();

    await devices.network.setOnline(true);

    await waitFor(() => expect(getRequests('getMe')).not.toEqual([]));
    expect(screen.queryByText('You’re offline')).toBeNull();
  });
});

describe('after a restart with no connection', () => {
  async function restartOffline(): Promise<void> {
    await advanceTime(2_000);
    screen.unmount();
    jest.setSystemTime(Date.now() + 3 * 24 * 3_600_000);
    const devices = createFakeDevices();
    await devices.network.setOnline(false);
    await renderRoute('/employer/home', { user: admin, devices });
  }

  beforeEach(async () => {
    stubApi('getMyCompany', company);
    await renderRoute('/employer/home', { user: admin });
    await screen.findByText(company.name);
  });

  test('Home shows the data of three days ago', async () => {
    await restartOffline();

    expect(await screen.findByText(company.name)).toBeOnTheScreen();
  });

  test('data that the server has since refused is gone', async () => {
    stubApiError('getMyCompany', 403, 'forbidden');
    await emitChange('company');

    await restartOffline();
    await advanceTime(2_000);

    expect(screen.queryByText(company.name)).toBeNull();
  });
});

test('a paged list restored after a restart is fetched again', async () => {
  const funnel = { invited: 0, started: 0, completed: 0, shortlisted: 0 };
  stubApi('listOpenings', { items: [], nextCursor: null });
  await renderRoute('/openings', { user: admin });
  await advanceTime(2_000);
  screen.unmount();
  stubApi('listOpenings', { items: [{ ...opening, funnel }], nextCursor: null });

  await renderRoute('/openings', { user: admin });

  expect(await screen.findByText(opening.title)).toBeOnTheScreen();
});

describe('a slow request', () => {
  const TOAST_TEXT = 'This is taking longer than usual';

  beforeEach(async () => {
    stubApiPending('getMe');
    await renderRoute('/operator', { user: { ...expert, role: 'operator' } });
  });

  test('shows no toast before 10 s', async () => {
    await advanceTime(9_900);

    expect(screen.queryByText(TOAST_TEXT)).toBeNull();
  });

  test('shows the retry toast after 10 s', async () => {
    await advanceTime(10_000);

    expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
  });

  test('is sent again by Retry', async () => {
    await advanceTime(10_000);

    await pressButton('Retry');

    expect(getRequests('getMe')).toHaveLength(2);
  });
});

describe('route guards', () => {
  test.each([
    ['a signed-out user', null, '/home', '/welcome'],
    ['a candidate', candidate, '/employer/talent', '/home'],
    ['a candidate', candidate, '/sign-in', '/home'],
    ['an employer', admin, '/expert/queue', '/employer/home'],
    ['an expert', expert, '/home', '/expert/queue'],
  ])('redirect %s', async (_description, user, href, expectedPathname) => {
    await renderRoute(href, { user });

    await waitFor(() => expect(getPathname()).toBe(expectedPathname));
  });

  test('move a recruiter who lost their seat to Company Setup', async () => {
    await renderRoute('/employer/home', { user: admin });
    stubApi('getMe', { ...admin, companyId: null });

    await emitChange('account');

    await waitFor(() => expect(getPathname()).toBe('/company-setup'));
  });
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    fireEvent.press(screen.getByRole('button', { name: 'Sign out', disabled: false }));
    await advanceTime(0);
  }

  test('revokes the token', async () => {
    await renderRoute('/profile', { user: { ...candidate, displayName: null } });

    await signOut();

    expect(getRequests('signOut')).toHaveLength(1);
  });

  test('works offline', async () => {
    const { devices } = await renderRoute('/profile', {
      user: { ...candidate, displayName: null },
    });
    await devices.network.setOnline(false);

    await signOut();

    expect(useSessionStore.getState().token).toBeNull();
  });

  test('removes the user’s notifications', async () => {
    const { devices } = await renderRoute('/me');

    await act(endSession);

    expect(devices.notifications.dismissAll).toHaveBeenCalledTimes(1);
  });

  test('leaves no server data on the device', async () => {
    await renderRoute('/me');
    await advanceTime(2_000);
    expect(await AsyncStorage.getItem('queryCache')).toContain('Lin Yue');

    await act(endSession);
    await advanceTime(2_000);

    expect((await AsyncStorage.getItem('queryCache')) ?? '').not.toContain('Lin Yue');
  });
});

test('saves the app’s language to the account', async () => {
  const devices = createFakeDevices();
  const user = { ...candidate, language: 'zh' as const };
  await devices.secureStore.setItem('session', JSON.stringify({ token: 'token', user }));
  stubApi('getMe', user);
  stubApi('updateMe', candidate);

  await renderRoute('/me', { user: null, devices });

  expect(getRequests('updateMe').map(({ body }) => body)).toEqual([{ language: 'en' }]);
});

describe('a user store', () => {
  const useNoteStore = createUserStore('note', { text: '' });

  beforeEach(async () => {
    await loadUserStores('first-user');
    useNoteStore.setState({ text: 'private' });
    await loadUserStores(null);
  });

  test('shows nothing to another user', async () => {
    await loadUserStores('second-user');

    expect(useNoteStore.getState().text).toBe('');
  });

  test('survives sign-out', async () => {
    await loadUserStores('first-user');

    expect(useNoteStore.getState().text).toBe('private');
  });

  test('migrates the state of an earlier release', async () => {
    await loadUserStores('first-user');

    const useMigratedStore = createUserStore('note', { note: {} }, [(note) => ({ note })]);

    expect(useMigratedStore.getState()).toEqual({ note: { text: 'private' } });
  });
});
