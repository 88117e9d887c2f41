import {controlsOf, type Controls} from '../network/controls';
import type {StandInOptions} from '../network/options';
import {startStandIn} from '../network/standIn';
import {protocol, type InstagramError} from './errors';
import {instagramFaults} from './faultMix';
import {grantorIdOf, signedRequest} from './grants';
import {addInstagramLogin} from './instagramLogin';
import {
  APP,
  VERSION,
  type Instagram,
  type InstagramBehaviour,
  type InstagramCall,
} from './model';
import {addPublishingRoutes} from './publishing';
import {addReadingRoutes} from './reading';
import {addUnifiedLogin} from './unifiedLogin';

const LOGINS = {
  unified: {addRoutes: addUnifiedLogin, path: '/dialog/oauth'},
  instagram: {addRoutes: addInstagramLogin, path: '/oauth/authorize'},
};

export interface InstagramOptions extends StandInOptions {
  login?: keyof typeof LOGINS;
}

export interface InstagramStandIn extends Controls<
  InstagramCall,
  InstagramError,
  InstagramBehaviour
> {
  /** The server settings that point here. */
  env: Record<string, string>;
  /** What Meta posts to the data-deletion and deauthorize callbacks about this account. */
  signedRequest(account: string): string;
}

export async function startInstagram({
  login = 'unified',
  photoMs = 0,
  videoMs = 0,
  ...options
}: InstagramOptions = {}): Promise<InstagramStandIn> {
  const behaviour: InstagramBehaviour = {
    photoMs,
    videoMs,
    quota: 100,
    secondPublish: 'error',
    tokenLifetimeMs: null,
    wrapReplies: false,
    listCaptions: true,
  };
  const instagram: Instagram = await startStandIn(
    {
      site: {
        name: 'Instagram',
        brandColor: '#c13584',
        layout: 'grid',
        postPath: (handle, postId) => `/${handle}/p/${postId}`,
      },
      protocol,
      faults: instagramFaults(),
      records: {containers: {}},
      behaviour,
    },
    options,
  );
  addPublishingRoutes(instagram);
  LOGINS[login].addRoutes(instagram);
  addReadingRoutes(instagram);

  const {url, registry} = instagram;
  return {
    ...controlsOf(instagram),
    signedRequest: account =>
      signedRequest(grantorIdOf([registry.get(account).externalId])),
    env: {
      INSTAGRAM_APP_ID: APP.id,
      INSTAGRAM_APP_SECRET: APP.secret,
      INSTAGRAM_CONFIG_ID: APP.configId,
      INSTAGRAM_LOGIN: login,
      INSTAGRAM_GRAPH_URL: url + VERSION,
      INSTAGRAM_AUTHORIZE_URL: url + LOGINS[login].path,
      INSTAGRAM_TOKEN_URL: `${url}/oauth/access_token`,
    },
  };
}
