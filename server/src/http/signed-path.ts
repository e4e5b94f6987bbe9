import { z } from 'zod';
import { HOUR_MS } from '../clock.ts';
import { computeMac, isEqualInConstantTime } from '../crypto.ts';
import type { Dependencies } from '../dependencies.ts';
import { ForbiddenError } from './errors.ts';

export const SignedQuery = z.object({
  viewer: z.uuid(),
  expires: z.string().regex(/^\d{1,15}$/),
  signature: z.string().max(100),
});
type SignedQuery = z.infer<typeof SignedQuery>;

function computeSignature(
  secretKey: string,
  path: string,
  viewer: string,
  expires: string,
): string {
  return computeMac(secretKey, 'signed-path', `${path}\n${viewer}\n${expires}`);
}

/**
 * Returns `path` with a query that identifies `viewerId` for two to three hours, for players and
 * image views, which send no bearer token. The route still checks the viewer's access on every
 * request. The expiry is a whole hour, so a refetch gives the same URL and restarts no playback.
 */
export function signPath(
  { settings, clock }: Dependencies,
  path: string,
  viewerId: string,
): string {
  const expires = String((Math.floor(clock.now().getTime() / HOUR_MS) + 3) * HOUR_MS);
  const signature = computeSignature(settings.secretKey, path, viewerId, expires);
  return `${path}?viewer=${viewerId}&expires=${expires}&signature=${signature}`;
}

export function verifySignedPath(
  { settings, clock }: Dependencies,
  path: string,
  { viewer, expires, signature }: SignedQuery,
): void {
  const expectedSignature = computeSignature(settings.secretKey, path, viewer, expires);
  if (!isEqualInConstantTime(signature, expectedSignature)) {
    throw new ForbiddenError('invalid_signature', 'signature does not match the path');
  }
  if (Number(expires) <= clock.now().getTime()) {
    throw new ForbiddenError('link_expired', `expires ${expires} is in the past`);
  }
}
