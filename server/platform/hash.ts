import { createHash, createHmac } from 'node:crypto';

export function sha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** For what is short enough to guess, such as a code or an account number. */
export function keyedHash(secretKey: string, content: string): string {
  return createHmac('sha256', secretKey).update(content).digest('hex');
}
