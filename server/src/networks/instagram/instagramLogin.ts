import * as z from 'zod';
import type {Credentials, Grant} from '../network';
import {mapResult, type NetworkResult} from '../result';
import {formPost, withQuery} from '../send';
import type {Graph} from './graph';
import {requestToken, type Login} from './login';
import type {InstagramSettings} from './settings';

const AUTHORIZE_URL = 'https://www.instagram.com/oauth/authorize';
const SCOPES = 'instagram_business_basic,instagram_business_content_publish';

/** Meta documents these replies wrapped in `data[]`, and sends them flat. */
function flatOrWrapped<Value>(schema: z.ZodType<Value>): z.ZodType<Value> {
  return schema.or(
    z.object({data: z.tuple([schema])}).transform(({data}) => data[0]),
  );
}

const shortTokenSchema = flatOrWrapped(z.object({access_token: z.string()}));

const meSchema = flatOrWrapped(
  z.object({
    id: z.string().optional(),
    user_id: z.string(),
    username: z.string(),
    profile_picture_url: z.string().optional(),
  }),
);

async function grantFor(
  graph: Graph,
  credentials: Credentials,
): Promise<NetworkResult<Grant>> {
  const result = await graph.get(
    credentials,
    'me',
    {fields: 'id,user_id,username,profile_picture_url'},
    meSchema,
  );
  return mapResult(result, me => ({
    credentials,
    // `user_id` publishes; `id` is known to this app alone.
    profiles: [
      {
        externalId: me.user_id,
        handle: me.username,
        avatarUrl: me.profile_picture_url ?? null,
      },
    ],
    grantorId: me.id ?? null,
  }));
}

/** For Meta apps made before October 2026. Its 60-day tokens can be renewed. */
export function instagramLogin(
  graph: Graph,
  settings: InstagramSettings,
): Login {
  const {INSTAGRAM_APP_ID: appId, INSTAGRAM_APP_SECRET: appSecret} = settings;
  const host = graph.url.replace(/\/v[\d.]+$/, '');
  return {
    signIn: {
      authorizeUrl: ({state, redirectUri}) =>
        withQuery(settings.INSTAGRAM_AUTHORIZE_URL ?? AUTHORIZE_URL, {
          client_id: appId,
          redirect_uri: redirectUri,
          response_type: 'code',
          scope: SCOPES,
          state,
          force_reauth: 'true',
        }),

      async exchange(code, {redirectUri}) {
        const forAnHour = await graph.call(
          formPost(settings.INSTAGRAM_TOKEN_URL, {
            client_id: appId,
            client_secret: appSecret,
            grant_type: 'authorization_code',
            redirect_uri: redirectUri,
            code,
          }),
          shortTokenSchema,
        );
        if (!forAnHour.ok) {
          return forAnHour;
        }
        const longLived = await requestToken(graph, `${host}/access_token`, {
          grant_type: 'ig_exchange_token',
          client_secret: appSecret,
          access_token: forAnHour.value.access_token,
        });
        return longLived.ok ? grantFor(graph, longLived.value) : longLived;
      },
    },

    acceptToken: ({accessToken}) =>
      grantFor(graph, {accessToken, refreshToken: null, expiresAt: null}),

    renew: ({accessToken}) =>
      requestToken(graph, `${host}/refresh_access_token`, {
        grant_type: 'ig_refresh_token',
        access_token: accessToken,
      }),
  };
}
