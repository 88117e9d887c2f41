import {createHash} from 'node:crypto';
import * as z from 'zod';
import {expiryAfter, type NetworkAdapter} from '../network';
import {mapResult} from '../result';
import {bearer, formPost, withQuery} from '../send';
import type {XApi} from './api';
import type {XSettings} from './settings';

const tokenSchema = z
  .object({
    access_token: z.string(),
    refresh_token: z.string().optional(),
    expires_in: z.number(),
  })
  .transform(token => ({
    accessToken: token.access_token,
    refreshToken: token.refresh_token ?? null,
    expiresAt: expiryAfter(token.expires_in),
  }));

const profileSchema = z
  .object({
    data: z.object({
      id: z.string(),
      username: z.string(),
      profile_image_url: z.string().optional(),
    }),
  })
  .transform(({data}) => ({
    externalId: data.id,
    handle: data.username,
    avatarUrl: data.profile_image_url ?? null,
  }));

/** OAuth 2.0 with PKCE, as a confidential client. */
export function xLogin(
  api: XApi,
  settings: XSettings,
): Pick<NetworkAdapter, 'signIn' | 'renew' | 'profile'> {
  const client = Buffer.from(
    `${settings.X_CLIENT_ID}:${settings.X_CLIENT_SECRET}`,
  ).toString('base64');

  const requestToken = (fields: Record<string, string>) =>
    api.call(
      formPost('/2/oauth2/token', fields, {authorization: `Basic ${client}`}),
      tokenSchema,
    );

  const profile = (access: {accessToken: string}) =>
    api.call(
      {
        method: 'GET',
        url: '/2/users/me?user.fields=profile_image_url',
        headers: bearer(access),
      },
      profileSchema,
    );

  return {
    profile,
    renew: ({refreshToken}) =>
      requestToken({
        grant_type: 'refresh_token',
        refresh_token: refreshToken ?? '',
      }),
    signIn: {
      authorizeUrl: ({state, redirectUri, verifier}) =>
        withQuery(`${settings.X_SITE_URL}/i/oauth2/authorize`, {
          response_type: 'code',
          client_id: settings.X_CLIENT_ID,
          redirect_uri: redirectUri,
          scope: settings.X_SCOPES,
          state,
          code_challenge: createHash('sha256')
            .update(verifier)
            .digest('base64url'),
          code_challenge_method: 'S256',
        }),

      async exchange(code, {redirectUri, verifier}) {
        const token = await requestToken({
          grant_type: 'authorization_code',
          code,
          redirect_uri: redirectUri,
          code_verifier: verifier,
        });
        if (!token.ok) {
          return token;
        }
        return mapResult(await profile(token.value), me => ({
          credentials: token.value,
          profiles: [me],
          grantorId: null,
        }));
      },
    },
  };
}
