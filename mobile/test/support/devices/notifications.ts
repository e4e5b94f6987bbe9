import { act } from '@testing-library/react-native';

export function createFakeNotifications() {
  let listener: ((href: string) => void) | undefined;
  return {
    requestPermission: jest.fn(async () => true),
    show: jest.fn(async () => undefined),
    dismissAll: jest.fn(async () => undefined),
    subscribeToPresses(onPress: (href: string) => void) {
      listener = onPress;
      return () => (listener = undefined);
    },
    press: (href: string) => act(async () => listener?.(href)),
  };
}
