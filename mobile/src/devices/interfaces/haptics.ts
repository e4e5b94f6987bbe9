export type HapticKind = 'light' | 'medium' | 'success' | 'error';

export interface Haptics {
  play(kind: HapticKind): void;
}
