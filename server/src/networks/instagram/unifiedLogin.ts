import * as z from 'zod';
import type {Credentials, Grant, SignIn} from '../network';
import {allResults, mapResult, succeeded, type NetworkResult} from '../result';
import {withQuery} from '../send';
import {idSchema, type Graph} from './graph';
import {readProfile, requestToken, type Login} from './login';
import {nextCursor, pagingSchema} from './paging';
import type {InstagramSettings} from './settings';

const AUTHORIZE_URL = 'https://www.facebook.com/dialog/oauth';

const assignedSchema = z.object({
  data: z.array(z.object({id: z.string()})),
  paging: pagingSchema,
});

const tokenFactsSchema = z.object({
  data: z.object({
    expires_at: z.number().optional(),
    user_id: z.string().optional(),
  }),
});

async function assignedIds(
  graph: Graph,
  accessToken: string,
): Promise<NetworkResult<string[]>> {
  const ids: string[] = [];
  let after: string | null = null;
  do {
    const query: Record<string, string> = {
      fields: 'id,username',
      ...(after && {after}),
    };
    const page = await graph.get(
      {accessToken},
      'me/assigned_instagram_accounts',
      query,
      assignedSchema,
    );
    if (!page.ok) {
      return page;
    }
    ids.push(...page.value.data.map(({id}) => id));
    after = nextCursor(page.value.paging);
  } while (after);
  return succeeded(ids);
}

async function grantFor(
  graph: Graph,
  credentials: Credentials,
): Promise<NetworkResult<Grant>> {
  const {accessToken} = credentials;
  const [ids, systemUser] = await Promise.all([
    assignedIds(graph, accessToken),
    graph.get({accessToken}, 'me', {fields: 'id'}, idSchema),
  ]);
  if (!ids.ok) {
    return ids;
  }
  const found = await allResults(
    ids.value.map(externalId => readProfile(graph, {externalId, accessToken})),
  );
  const grantorId = systemUser.ok ? systemUser.value.id : null;
  return mapResult(found, profiles => ({credentials, profiles, grantorId}));
}

/** The only login open to new Meta apps. Its tokens cannot be renewed. */
export function unifiedLogin(graph: Graph, settings: InstagramSettings): Login {
  const {INSTAGRAM_APP_ID: appId, INSTAGRAM_APP_SECRET: appSecret} = settings;
  const signIn: SignIn = {
    authorizeUrl: ({state, redirectUri}) =>
      withQuery(settings.INSTAGRAM_AUTHORIZE_URL ?? AUTHORIZE_URL, {
        client_id: appId,
        config_id: settings.INSTAGRAM_CONFIG_ID,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        // Without it, a browser signed in to Facebook hides the Instagram choice.
        prompt: 'login',
      }),

    async exchange(code, {redirectUri}) {
      const token = await requestToken(
        graph,
        `${graph.url}/oauth/access_token`,
        {
          client_id: appId,
          client_secret: appSecret,
          redirect_uri: redirectUri,
          code,
        },
      );
      return token.ok ? grantFor(graph, token.value) : token;
    },
  };

  return {
    signIn: settings.INSTAGRAM_CONFIG_ID ? signIn : null,
    renew: null,

    async acceptToken(pasted) {
      const profile = await readProfile(graph, pasted);
      if (!profile.ok) {
        return profile;
      }
      // Meta describes only this app's tokens; another's works, with its expiry unknown.
      const described = await graph.get(
        {accessToken: `${appId}|${appSecret}`},
        'debug_token',
        {input_token: pasted.accessToken},
        tokenFactsSchema,
      );
      const facts = described.ok ? described.value.data : {};
      return succeeded({
        credentials: {
          accessToken: pasted.accessToken,
          refreshToken: null,
          expiresAt: facts.expires_at
            ? new Date(facts.expires_at * 1000)
            : null,
        },
        profiles: [profile.value],
        grantorId: facts.user_id ?? null,
      });
    },
  };
}
