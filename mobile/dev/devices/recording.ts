import type { Recording } from '@/devices/interfaces/recording';

export const recording: Recording = {};
