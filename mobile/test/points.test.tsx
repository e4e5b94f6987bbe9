import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, stubApi, stubApiError } from './support/api';
import { advanceTime, pressButton, renderRoute } from './support/renderRoute';

const EMPTY_PAGE = { items: [], nextCursor: null };

const name = { en: 'Coaching', zh: '辅导' };
const reward = {
  id: 'r1',
  kind: 'service',
  icon: 'gift',
  name,
  description: name,
  cost: 20,
  stock: 5,
  availableAt: null,
};

async function openReward(balance, changes = {}) {
  stubApi('getPoints', { balance, hasCheckedInToday: false });
  stubApi('getReward', { ...reward, ...changes });
  stubApi('listRedemptions', EMPTY_PAGE);
  const result = await renderRoute('/rewards/r1');
  await screen.findByRole('button', { name: 'Redeem' });
  return result;
}

async function redeemAndConfirm() {
  await pressButton('Redeem');
  await screen.findByText('Redeem “Coaching”?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Redeem' }).at(-1));
  await advanceTime(100);
}

test.each([
  [15, {}, '5 more points needed'],
  [50, { stock: 0 }, 'Out of stock'],
  [50, { availableAt: '2099-02-03T12:00:00Z' }, 'You can redeem this again on Feb 3, 2099'],
])('with %i points and %j, Redeem is disabled: %s', async (balance, changes, reason) => {
  await openReward(balance, changes);

  expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('redeems nothing if the user cancels', async () => {
  await openReward(20);

  await pressButton('Redeem');
  await pressButton('Cancel');

  expect(getRequests('redeemReward')).toEqual([]);
});

test('a redemption plays the success haptic', async () => {
  stubApi('redeemReward', {});
  const { devices } = await openReward(20);

  await redeemAndConfirm();

  expect(devices.haptics.play).toHaveBeenLastCalledWith('success');
});

test('a second try after a failure sends the same id', async () => {
  stubApiError('redeemReward', 503, 'service_unavailable');
  await openReward(20);

  await redeemAndConfirm();
  await redeemAndConfirm();

  const [first, second] = getRequests('redeemReward');
  expect(second.body.id).toBe(first.body.id);
});

test('a gift needs an address', async () => {
  await openReward(20, { kind: 'gift' });

  await pressButton('Redeem');
  await pressButton('Continue');

  expect(await screen.findByText('This field is required')).toBeOnTheScreen();
});

test('Check in is offered once a day', async () => {
  stubApi('getPoints', () => ({
    balance: 0,
    hasCheckedInToday: getRequests('checkIn').length > 0,
  }));
  stubApi('checkIn', { balance: 2, hasCheckedInToday: true });
  stubApi('listPointsEntries', EMPTY_PAGE);
  await renderRoute('/points');

  await pressButton('Check in');

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

test('with no redemption, the list leads to the rewards', async () => {
  stubApi('listRedemptions', EMPTY_PAGE);

  await renderRoute('/redemptions');

  expect(await screen.findByRole('button', { name: 'See rewards' })).toBeOnTheScreen();
});

test('the balance shows how far the next reward is', async () => {
  stubApi('getPoints', { balance: 15, hasCheckedInToday: true });
  stubApi('listRewards', { items: [{ ...reward, id: 'r0', cost: 10 }, reward], nextCursor: null });

  await renderRoute('/points');

  expect(await screen.findByText('5 points to go for “Coaching”')).toBeOnTheScreen();
});
