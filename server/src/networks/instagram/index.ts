import type {NetworkAdapter} from '../network';
import type {AccountAccess} from '../publisher';
import type {NetworkResult} from '../result';
import {
  existingPosts,
  type ExistingPostsPage,
  type PageRequest,
} from './existingPosts';
import {Graph} from './graph';
import {instagramLogin} from './instagramLogin';
import {readProfile} from './login';
import {instagramPublisher} from './publisher';
import type {InstagramSettings} from './settings';
import {readSignedRequest} from './signedRequest';
import {unifiedLogin} from './unifiedLogin';

export interface InstagramAdapter extends NetworkAdapter {
  existingPosts(
    access: AccountAccess,
    page?: PageRequest,
  ): Promise<NetworkResult<ExistingPostsPage>>;
  readSignedRequest(signedRequest: string): string | null;
}

const LOGINS = {
  unified: {create: unifiedLogin, url: 'https://graph.facebook.com/v27.0'},
  instagram: {create: instagramLogin, url: 'https://graph.instagram.com/v27.0'},
};

export function createInstagram(settings: InstagramSettings): InstagramAdapter {
  const login = LOGINS[settings.INSTAGRAM_LOGIN];
  const graph = new Graph(
    settings.INSTAGRAM_GRAPH_URL ?? login.url,
    settings.INSTAGRAM_LOGIN === 'unified',
  );
  return {
    name: 'Instagram',
    isSetUp: Boolean(
      settings.INSTAGRAM_APP_ID && settings.INSTAGRAM_APP_SECRET,
    ),
    publisher: instagramPublisher(graph),
    ...login.create(graph, settings),
    profile: access => readProfile(graph, access),
    existingPosts: (access, page) => existingPosts(graph, access, page),
    readSignedRequest: signed =>
      readSignedRequest(settings.INSTAGRAM_APP_SECRET, signed),
  };
}
