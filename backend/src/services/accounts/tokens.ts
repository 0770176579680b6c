import { hash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

/** Tokens have 256 bits of entropy, so a fast unsalted hash is sufficient. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
