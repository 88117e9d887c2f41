import {createHmac} from 'node:crypto';
import type {Incoming} from '../network/api';
import type {Token} from '../network/registry';
import {APP, type Instagram} from './model';

/** The app-scoped id of whoever signed in, which is never an account's own id. */
export function grantorIdOf(accountIds: string[]): string {
  return `9${accountIds[0] ?? ''}`;
}

export function redeemCode(
  {registry}: Instagram,
  {params}: Incoming,
): Token | undefined {
  const code = registry.spend('code', params.code);
  const isApp =
    params.client_id === APP.id && params.client_secret === APP.secret;
  return isApp && code?.asked?.redirect_uri === params.redirect_uri
    ? code
    : undefined;
}

export function signedRequest(grantorId: string): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const payload = Buffer.from(
    JSON.stringify({
      algorithm: 'HMAC-SHA256',
      issued_at: issuedAt,
      expires: issuedAt + 3600,
      user_id: grantorId,
    }),
  ).toString('base64url');
  return `${createHmac('sha256', APP.secret).update(payload).digest('base64url')}.${payload}`;
}
