import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import * as z from 'zod';
import type {Credentials} from '../../networks/network';
import type {Settings} from '../../settings';

type Secret = Pick<Settings, 'SECRET_KEY'>;

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const credentialsSchema: z.ZodType<Credentials> = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  expiresAt: z.coerce.date().nullable(),
});

const keys = new Map<string, Buffer>();

function keyOf({SECRET_KEY}: Secret): Buffer {
  const key =
    keys.get(SECRET_KEY) ??
    Buffer.from(hkdfSync('sha256', SECRET_KEY, '', 'network tokens', 32));
  keys.set(SECRET_KEY, key);
  return key;
}

export function seal(secret: Secret, value: unknown): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(secret), nonce);
  const encrypted = [cipher.update(JSON.stringify(value)), cipher.final()];
  return Buffer.concat([nonce, ...encrypted, cipher.getAuthTag()]).toString(
    'base64',
  );
}

/** Null if nothing was sealed, or it was sealed under another SECRET_KEY. */
export function unseal<Value>(
  secret: Secret,
  sealed: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  const bytes = Buffer.from(sealed ?? '', 'base64');
  try {
    const decipher = createDecipheriv(
      CIPHER,
      keyOf(secret),
      bytes.subarray(0, NONCE_BYTES),
      {authTagLength: TAG_BYTES},
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const json = Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
    return schema.parse(JSON.parse(json.toString()));
  } catch {
    return null;
  }
}
