import type { Request } from 'express';
import { TooLargeError } from './errors.ts';

/** Yields a binary request body, and throws a 413 as soon as it is known to exceed `maxBytes`. */
export async function* streamBody(request: Request, maxBytes: number): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes) throw new TooLargeError(maxBytes);
  let byteCount = 0;
  // Destroying the request would close the socket before the 413 is sent.
  for await (const chunk of request.iterator({ destroyOnReturn: false })) {
    byteCount += (chunk as Buffer).length;
    if (byteCount > maxBytes) throw new TooLargeError(maxBytes);
    yield chunk as Buffer;
  }
}

export async function readBodyParts(request: Request, maxBytes: number): Promise<Buffer[]> {
  const parts: Buffer[] = [];
  for await (const part of streamBody(request, maxBytes)) parts.push(part);
  return parts;
}

export async function readBody(request: Request, maxBytes: number): Promise<Buffer> {
  return Buffer.concat(await readBodyParts(request, maxBytes));
}
