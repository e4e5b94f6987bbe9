import type { Recording } from '@/devices/interfaces/recording';

export function createFakeRecording() {
  return {} satisfies Recording;
}
