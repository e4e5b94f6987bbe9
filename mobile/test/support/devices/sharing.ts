import type { Sharing } from '@/devices/interfaces/sharing';

export function createFakeSharing(): jest.Mocked<Sharing> {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    copyText: jest.fn().mockResolvedValue(undefined),
    openLink: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
}
