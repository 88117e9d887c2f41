import {createHash} from 'node:crypto';
import express, {Router, type RequestHandler} from 'express';
import {drawPhoto, nthArtwork} from '../../pictures/artwork';
import type {Registry} from './registry';
import {
  noticePage,
  page,
  postView,
  profileView,
  signInView,
  type Site,
} from './views';

export function publicPages(
  site: Site,
  registry: Registry,
  mediaFolder: string,
): Router {
  const router = Router();
  router.use('/cdn', express.static(mediaFolder));
  router.get('/avatars/:handle', async (request, response) => {
    const index = createHash('sha256')
      .update(request.params.handle)
      .digest()
      .readUInt16BE();
    response
      .type('jpeg')
      .send(await drawPhoto({...nthArtwork(index), width: 160, height: 160}));
  });
  router.get(
    ['/:handle', site.postPath(':handle', ':postId')],
    (request, response) => {
      const {handle, postId} = request.params;
      const account = registry.find(String(handle));
      const post = account?.posts.find(({id}) => id === postId);
      if (!account || (postId && !post)) {
        response.status(404).send(noticePage(site, 'This page does not exist'));
        return;
      }
      response.send(
        page(
          site,
          `@${account.handle}`,
          post ? postView(site, account, post) : profileView(site, account),
        ),
      );
    },
  );
  return router;
}

export interface SignInRules {
  clientId: string;
  codeLifetimeMs: number;
  severalAccounts?: boolean;
  /** What else the network refuses in the page's query. */
  problem(query: Record<string, string>): string | false;
}

/** Shows the sign-in page on GET, and on POST returns to the app with a code or a denial. */
export function signInPage(
  site: Site,
  registry: Registry,
  rules: SignInRules,
): RequestHandler {
  return (request, response) => {
    const asked = {...request.query} as Record<string, string>;
    const {redirect_uri: redirectUri = '', state = ''} = asked;
    const problem =
      (asked.client_id !== rules.clientId && 'Invalid app ID') ||
      (asked.response_type !== 'code' && 'Invalid response type') ||
      (!URL.canParse(redirectUri) && 'Invalid redirect address') ||
      rules.problem(asked);
    if (problem) {
      response.status(400).send(noticePage(site, problem));
      return;
    }
    if (request.method !== 'POST') {
      const hint = `Any username will do.${rules.severalAccounts ? ' Separate several with commas.' : ''}`;
      response.send(page(site, 'Sign in', signInView(site, hint)));
      return;
    }
    const back = new URL(redirectUri);
    back.searchParams.set('state', state);
    if (request.body.decision === 'allow') {
      const handles = [
        ...new Set(
          String(request.body.handles)
            .toLowerCase()
            .match(/[\w.]+/g),
        ),
      ];
      const accountIds = handles
        .slice(0, rules.severalAccounts ? undefined : 1)
        .map(handle => registry.ensure(handle).externalId);
      back.searchParams.set(
        'code',
        registry.issue({use: 'code', accountIds, asked}, rules.codeLifetimeMs),
      );
    } else {
      back.searchParams.set('error', 'access_denied');
    }
    response.redirect(303, back.href);
  };
}
