import {DAY_MS, HOUR_MS} from '@ninefold/core';
import type {Answer} from '../network/api';
import {signInPage} from '../network/pages';
import type {Token} from '../network/registry';
import {refuse} from './errors';
import {grantorIdOf, redeemCode} from './grants';
import {
  allowedAccount,
  APP,
  pickFields,
  VERSION,
  type Instagram,
} from './model';
import {profileFields} from './reading';

const SCOPES = [
  'instagram_business_basic',
  'instagram_business_content_publish',
];
const LONG_LIVED_MS = 60 * DAY_MS;

export function addInstagramLogin(instagram: Instagram): void {
  const {routes, api, registry, site, behaviour} = instagram;
  const flatOrWrapped = (body: object): Answer => ({
    body: behaviour.wrapReplies ? {data: [body]} : body,
  });
  const longLived = ({accountIds}: Token): Answer => ({
    body: {
      access_token: registry.issue({use: 'access', accountIds}, LONG_LIVED_MS),
      token_type: 'bearer',
      expires_in: LONG_LIVED_MS / 1000,
    },
  });

  routes.all(
    '/oauth/authorize',
    signInPage(site, registry, {
      clientId: APP.id,
      codeLifetimeMs: HOUR_MS,
      problem: ({scope = ''}) =>
        SCOPES.some(needed => !scope.split(',').includes(needed)) &&
        'Invalid scopes',
    }),
  );

  routes.post(
    '/oauth/access_token',
    api.endpoint('token', incoming => {
      const code = redeemCode(instagram, incoming);
      if (!code || incoming.params.grant_type !== 'authorization_code') {
        return {
          status: 400,
          body: {
            error_type: 'OAuthException',
            code: 400,
            error_message: 'Matching code was not found or was already used',
          },
        };
      }
      return flatOrWrapped({
        access_token: registry.issue(
          {use: 'access', accountIds: code.accountIds},
          HOUR_MS,
        ),
        user_id: Number(grantorIdOf(code.accountIds)),
        permissions: SCOPES,
      });
    }),
  );

  routes.get(
    '/access_token',
    api.endpoint('token', ({token, params}) =>
      params.grant_type === 'ig_exchange_token' &&
      params.client_secret === APP.secret
        ? longLived(token ?? refuse('tokenExpired'))
        : refuse('invalidParameter'),
    ),
  );

  routes.get(
    '/refresh_access_token',
    api.endpoint('refresh', ({token = refuse('tokenExpired'), params}) =>
      params.grant_type === 'ig_refresh_token' &&
      token.issuedAt <= Date.now() - DAY_MS
        ? longLived(token)
        : refuse('invalidParameter'),
    ),
  );

  routes.get(
    `${VERSION}/me`,
    api.endpoint('profile', incoming => {
      const account = allowedAccount(
        instagram,
        incoming,
        incoming.token?.accountIds[0],
      );
      const me = {
        ...profileFields(instagram, account),
        id: grantorIdOf([account.externalId]),
        user_id: account.externalId,
        account_type: 'BUSINESS',
      };
      return flatOrWrapped(pickFields(me, incoming.params.fields));
    }),
  );
}
