import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { Context } from '../context.js';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

/** Each field is in base64. */
export interface EncryptedText {
  nonce: string;
  ciphertext: string;
  tag: string;
}

export function deriveEncryptionKey(tokenSecret: string): Buffer {
  return Buffer.from(
    hkdfSync('sha256', tokenSecret, '', ALGORITHM, KEY_LENGTH),
  );
}

/** The key is derived from TOKEN_SECRET, so that a copy of the database does not reveal `text`. */
export function encryptText(
  { dependencies }: Context,
  text: string,
): EncryptedText {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, dependencies.encryptionKey, nonce);
  const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
  return {
    nonce: nonce.toString('base64'),
    ciphertext: ciphertext.toString('base64'),
    tag: cipher.getAuthTag().toString('base64'),
  };
}

/** Throws when the value was changed, or was encrypted under another TOKEN_SECRET. */
export function decryptText(
  { dependencies }: Context,
  { nonce, ciphertext, tag }: EncryptedText,
): string {
  const decipher = createDecipheriv(
    ALGORITHM,
    dependencies.encryptionKey,
    Buffer.from(nonce, 'base64'),
    { authTagLength: TAG_LENGTH },
  );
  decipher.setAuthTag(Buffer.from(tag, 'base64'));
  return decipher.update(ciphertext, 'base64', 'utf8') + decipher.final('utf8');
}
