import { hash, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { assertChecksum } from '../../src/modules/interviews/chunk-checksum.ts';
import { MAX_CHUNK_BYTES } from '../../src/modules/interviews/schemas.ts';

test('checks each of several concurrent chunks against its own bytes', async () => {
  const chunks = [MAX_CHUNK_BYTES, 1000, MAX_CHUNK_BYTES].map((size) => randomBytes(size));
  const checksums = [chunks[0], chunks[1], chunks[0]].map((chunk) => hash('sha256', chunk));

  const results = await Promise.allSettled(
    chunks.map((chunk, index) =>
      assertChecksum([chunk.subarray(0, 100), chunk.subarray(100)], checksums[index]),
    ),
  );

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
});
