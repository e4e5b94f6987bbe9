import { act } from '@testing-library/react-native';

import type { Network } from '@/devices/interfaces/network';

export function createFakeNetwork(): Network & { setOnline(isOnline: boolean): Promise<void> } {
  let isOnline = true;
  let listener: ((isOnline: boolean) => void) | undefined;
  return {
    subscribe(_apiUrl, onChange) {
      listener = onChange;
      onChange(isOnline);
      return () => (listener = undefined);
    },
    async setOnline(newValue) {
      isOnline = newValue;
      await act(async () => listener?.(isOnline));
    },
  };
}
