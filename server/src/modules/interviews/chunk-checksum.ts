import { subtle } from 'node:crypto';
import { BadRequestError } from '../../http/errors.ts';
import { MAX_CHUNK_BYTES } from './schemas.ts';

// `subtle.digest` copies its input before it returns, so concurrent calls can share one buffer.
// Allocating one for each chunk would cost the event loop about as much as the hash does.
const chunkBuffer = Buffer.alloc(MAX_CHUNK_BYTES);

/**
 * Hashes in the thread pool, so other requests go on meanwhile. Call it before taking the
 * interview's lock, so that hashing holds no connection.
 */
export async function assertChecksum(parts: Buffer[], sha256: string): Promise<void> {
  let byteCount = 0;
  for (const part of parts) {
    chunkBuffer.set(part, byteCount);
    byteCount += part.length;
  }
  const digest = await subtle.digest('SHA-256', chunkBuffer.subarray(0, byteCount));
  if (Buffer.from(digest).toString('hex') === sha256) return;
  throw new BadRequestError('upload_checksum_mismatch', 'sha256 does not match the chunk');
}
