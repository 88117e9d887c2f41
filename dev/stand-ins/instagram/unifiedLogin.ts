import {MINUTE_MS} from '@ninefold/core';
import {signInPage} from '../network/pages';
import {refuse} from './errors';
import {grantorIdOf, redeemCode} from './grants';
import {APP, pageOf, pickFields, VERSION, type Instagram} from './model';

export function addUnifiedLogin(instagram: Instagram): void {
  const {routes, api, registry, site, behaviour} = instagram;

  routes.all(
    '/dialog/oauth',
    signInPage(site, registry, {
      clientId: APP.id,
      codeLifetimeMs: 10 * MINUTE_MS,
      severalAccounts: true,
      problem: query =>
        (query.config_id !== APP.configId || 'scope' in query) &&
        'Invalid login configuration',
    }),
  );

  routes.get(
    `${VERSION}/oauth/access_token`,
    api.endpoint('token', incoming => {
      const {accountIds} =
        redeemCode(instagram, incoming) ?? refuse('invalidParameter');
      const lifetimeMs = behaviour.tokenLifetimeMs;
      return {
        body: {
          access_token: registry.issue({use: 'access', accountIds}, lifetimeMs),
          expires_in: lifetimeMs ? lifetimeMs / 1000 : undefined,
        },
      };
    }),
  );

  routes.get(
    `${VERSION}/me/assigned_instagram_accounts`,
    api.endpoint('accounts', incoming => {
      const {accountIds} = incoming.token ?? refuse('tokenExpired');
      return {
        body: pageOf(
          accountIds.map(id => ({id})),
          incoming,
          ({id}) => ({id, username: registry.get(id).handle}),
        ),
      };
    }),
  );

  routes.get(
    `${VERSION}/me`,
    api.endpoint('profile', ({token, params}) => ({
      body: pickFields(
        {id: grantorIdOf((token ?? refuse('tokenExpired')).accountIds)},
        params.fields,
      ),
    })),
  );

  routes.get(
    `${VERSION}/debug_token`,
    api.endpoint('token', ({request, params}) => {
      const isApp =
        request.headers.authorization === `Bearer ${APP.id}|${APP.secret}`;
      const token =
        (isApp && registry.liveToken('access', params.input_token)) ||
        refuse('tokenExpired');
      const expiresAt = Math.floor((token.expiresAt ?? 0) / 1000);
      return {
        body: {
          data: {
            app_id: APP.id,
            is_valid: true,
            expires_at: expiresAt,
            user_id: grantorIdOf(token.accountIds),
          },
        },
      };
    }),
  );
}
