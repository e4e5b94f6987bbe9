import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import {
  advanceTime,
  fillField,
  getPathname,
  pressButton,
  renderRoute,
} from './support/renderRoute';
import { admin, candidate, expert } from './support/users';

async function requestCode(roleName: RegExp = /looking for a job/, phone = '138 0013 8000') {
  await pressButton(roleName);
  await fillField('Phone number', phone);
  await pressButton('Send code');
}

beforeEach(() => stubApi('requestCode', { phone: '+8613800138000', resendAfterSec: 60 }));

test('switches language on Welcome', async () => {
  await renderRoute('/', { user: null });

  await pressButton('简体中文');

  expect(screen.getByText('我要找工作')).toBeOnTheScreen();
});

test('refuses an invalid number without a request', async () => {
  await renderRoute('/', { user: null });

  await requestCode(/looking for a job/, '138');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid phone number.');
  expect(getRequests('requestCode')).toEqual([]);
});

test('reads the number in the chosen country', async () => {
  await renderRoute('/sign-in', { user: null });
  await pressButton('Country or region, +86');
  await fillField('Search', 'singa');
  fireEvent.press(screen.getByRole('radio', { name: 'Singapore +65' }));

  await fillField('Phone number', '8123 4567');
  await pressButton('Send code');

  expect(getRequests('requestCode')[0].body).toEqual({ phone: '+6581234567', language: 'en' });
});

test('shows a wrong code beside the input', async () => {
  stubApiError('verifyCode', 400, 'invalid_code');
  await renderRoute('/', { user: null });
  await requestCode();

  await fillField('Verification code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

test('offers no resend during the cooldown', async () => {
  await renderRoute('/', { user: null });

  await requestCode();

  expect(screen.getByText('Resend in 1:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Resend/ })).toBeNull();
});

test('resends the code after the cooldown', async () => {
  await renderRoute('/', { user: null });
  await requestCode();
  await advanceTime(60_000);

  await pressButton('Resend code');

  expect(getRequests('requestCode')).toHaveLength(2);
});

test('returns to the code screen without a second request during the cooldown', async () => {
  await renderRoute('/', { user: null });
  await requestCode();
  await pressButton('Back');

  await pressButton('Send code');

  expect(screen.getByText('Enter the code')).toBeOnTheScreen();
  expect(getRequests('requestCode')).toHaveLength(1);
});

test.each([
  ['a new candidate', /looking for a job/, { ...candidate, displayName: null }, '/profile'],
  ['a returning candidate', /looking for a job/, candidate, '/home'],
  ['a new employer', /hiring/, { ...admin, companyId: null }, '/company-setup'],
  ['a returning employer', /hiring/, admin, '/employer/home'],
  ['an expert', /Staff/, expert, '/expert/queue'],
])('routes %s after sign-in', async (_description, roleName, user, expectedPathname) => {
  stubApi('verifyCode', { token: 'token', user });
  stubApi('getMe', user);
  await renderRoute('/', { user: null });
  await requestCode(roleName);

  await fillField('Verification code', '123456');

  expect(getPathname()).toBe(expectedPathname);
});

test('requires a name on Profile', async () => {
  await renderRoute('/', { user: { ...candidate, displayName: null } });
  await fillField('Full name', '   ');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter your name');
});

test('keeps the name on Profile across a restart', async () => {
  const user = { ...candidate, displayName: null };
  await renderRoute('/', { user });
  await fillField('Full name', 'Lin');
  screen.unmount();

  await renderRoute('/', { user });

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lin');
});

test('opens a link after sign-in and Profile', async () => {
  const user = { ...candidate, displayName: null };
  stubApi('verifyCode', { token: 'token', user });
  stubApi('getMe', user);
  stubApi('updateMe', candidate);
  await renderRoute('/reports', { user: null });
  await requestCode();
  await fillField('Verification code', '123456');

  await fillField('Full name', 'Lin Yue');
  await pressButton('Continue');

  await waitFor(() => expect(getPathname()).toBe('/reports'));
});
