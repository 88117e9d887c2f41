import {createHash} from 'node:crypto';
import {DAY_MS} from '@ninefold/core';
import type {Answer, Incoming} from '../network/api';
import {signInPage} from '../network/pages';
import type {Token} from '../network/registry';
import {refuse} from './errors';
import {CLIENT, signedInAccount, type X} from './model';

const SCOPES = [
  'tweet.read',
  'tweet.write',
  'users.read',
  'offline.access',
  'media',
];

function signInProblem(query: Record<string, string>): string | false {
  const scopes = query.scope?.replace('media.write', 'media').split(' ') ?? [];
  return (
    (SCOPES.some(needed => !scopes.includes(needed)) && 'Missing scopes') ||
    ((!query.state || query.state.length > 500) && 'Invalid state') ||
    ((!query.code_challenge || query.code_challenge_method !== 'S256') &&
      'PKCE is required')
  );
}

function redeemCode({registry}: X, {params}: Incoming): Token | undefined {
  const code = registry.spend('code', params.code);
  const challenge = createHash('sha256')
    .update(params.code_verifier ?? '')
    .digest('base64url');
  const matches =
    params.grant_type === 'authorization_code' &&
    code?.asked?.code_challenge === challenge &&
    code.asked.redirect_uri === params.redirect_uri;
  return matches ? code : undefined;
}

function grantTokens(
  {registry, behaviour}: X,
  {request}: Incoming,
  redeem: () => Token | undefined,
): Answer {
  if (
    request.headers.authorization !==
    `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`
  ) {
    refuse('invalidClient');
  }
  const {accountIds} = redeem() ?? refuse('invalidGrant');
  return {
    body: {
      token_type: 'bearer',
      expires_in: behaviour.tokenLifetimeMs / 1000,
      access_token: registry.issue(
        {use: 'access', accountIds},
        behaviour.tokenLifetimeMs,
      ),
      refresh_token: registry.issue({use: 'refresh', accountIds}, 180 * DAY_MS),
      scope: SCOPES.join(' '),
    },
  };
}

export function addLogin(x: X): void {
  const {url, routes, api, registry, site} = x;

  routes.all(
    '/i/oauth2/authorize',
    signInPage(site, registry, {
      clientId: CLIENT.id,
      codeLifetimeMs: 30_000,
      problem: signInProblem,
    }),
  );

  const exchange = api.endpoint('token', incoming =>
    grantTokens(x, incoming, () => redeemCode(x, incoming)),
  );
  const refresh = api.endpoint('refresh', incoming =>
    grantTokens(x, incoming, () =>
      registry.spend('refresh', incoming.params.refresh_token),
    ),
  );
  routes.post('/2/oauth2/token', (request, response, next) =>
    (request.body?.grant_type === 'refresh_token' ? refresh : exchange)(
      request,
      response,
      next,
    ),
  );

  routes.get(
    '/2/users/me',
    api.endpoint('profile', incoming => {
      const {externalId, handle} = signedInAccount(x, incoming);
      const wantsPicture =
        incoming.params['user.fields']?.includes('profile_image_url');
      return {
        body: {
          data: {
            id: externalId,
            name: handle,
            username: handle,
            profile_image_url: wantsPicture
              ? `${url}/avatars/${handle}`
              : undefined,
          },
        },
      };
    }),
  );
}
