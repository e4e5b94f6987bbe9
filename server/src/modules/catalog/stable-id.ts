import { hash } from 'node:crypto';

/** Returns a version 8 UUID derived from `name`, so bundled content has one id everywhere. */
export function deriveStableId(name: string): string {
  const hex = hash('sha256', name);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `8${hex.slice(13, 16)}`,
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}

/** An operator's position and a bundled one that later takes its `code` are the same row. */
export function derivePositionId(code: string): string {
  return deriveStableId(`position ${code}`);
}
