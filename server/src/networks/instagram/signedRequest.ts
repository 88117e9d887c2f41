import {createHmac, timingSafeEqual} from 'node:crypto';
import * as z from 'zod';
import {parseJson} from '../send';

const payloadSchema = z.object({user_id: z.string().min(1)});

/** The user whom one of Meta's callbacks is about, or null unless Meta signed it. */
export function readSignedRequest(
  appSecret: string,
  signedRequest: string,
): string | null {
  const [signature = '', payload = ''] = signedRequest.split('.');
  const given = Buffer.from(signature, 'base64url');
  const expected = createHmac('sha256', appSecret).update(payload).digest();
  if (
    !appSecret ||
    given.length !== expected.length ||
    !timingSafeEqual(given, expected)
  ) {
    return null;
  }
  const json = parseJson(Buffer.from(payload, 'base64url').toString());
  return payloadSchema.safeParse(json).data?.user_id ?? null;
}
