import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from '@/devices/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

test('plays an impact for a press', () => {
  haptics.play('medium');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

test('plays a notification for a success', () => {
  haptics.play('success');

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
