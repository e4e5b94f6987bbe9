import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random tokens only: a low-entropy value needs `computeMac`. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** `purpose` separates the uses of one `secretKey`, so a MAC is valid for one use only. */
export function computeMac(secretKey: string, purpose: string, message: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}\n${message}`).digest('base64url');
}

export function isEqualInConstantTime(left: string, right: string): boolean {
  return timingSafeEqual(hash('sha256', left, 'buffer'), hash('sha256', right, 'buffer'));
}
