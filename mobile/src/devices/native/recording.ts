import type { Recording } from '../interfaces/recording';

export const recording: Recording = {};
