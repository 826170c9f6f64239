import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

type Keyholder = { settings: Pick<Settings, 'secretKey'> };

const algorithm = 'aes-256-gcm';
const nonceBytes = 12;
const authTagLength = 16;

function keyOf({ settings }: Keyholder): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.secretKey, '', 'sealed at rest', 32));
}

/**
 * Encrypts text for storage. The label says what it is and whose, and is needed to open it,
 * so that a value copied into another row is useless there.
 */
export function seal(ctx: Keyholder, label: string, text: string): string {
  const nonce = randomBytes(nonceBytes);
  const cipher = createCipheriv(algorithm, keyOf(ctx), nonce, { authTagLength });
  cipher.setAAD(Buffer.from(label));
  const encrypted = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64');
}

/** Throws if the value was altered, or the label or the secret key is another. */
export function unseal(ctx: Keyholder, label: string, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64');
  const textStart = nonceBytes + authTagLength;
  const nonce = bytes.subarray(0, nonceBytes);
  const decipher = createDecipheriv(algorithm, keyOf(ctx), nonce, { authTagLength });
  decipher.setAAD(Buffer.from(label)).setAuthTag(bytes.subarray(nonceBytes, textStart));
  return Buffer.concat([decipher.update(bytes.subarray(textStart)), decipher.final()]).toString();
}
