import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { computeMac } from '../../crypto.ts';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secretKey: string): Buffer {
  return Buffer.from(computeMac(secretKey, 'webhook-secret-encryption', ''), 'base64url');
}

/** Returns the nonce, the authentication tag and the ciphertext, concatenated, in base64. */
export function encryptSecret(secretKey: string, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), nonce);
  const ciphertext = Buffer.concat([cipher.update(secret), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptSecret(secretKey: string, encryptedSecret: string): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(secretKey),
    bytes.subarray(0, NONCE_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  const ciphertext = bytes.subarray(NONCE_BYTES + TAG_BYTES);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
