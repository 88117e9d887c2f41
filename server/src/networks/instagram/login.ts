import * as z from 'zod';
import {
  expiryAfter,
  type Credentials,
  type NetworkAdapter,
  type Profile,
  type TokenAccess,
} from '../network';
import type {NetworkResult} from '../result';
import {withQuery} from '../send';
import type {Graph} from './graph';

/** The parts in which Meta's two kinds of login differ. */
export type Login = Pick<NetworkAdapter, 'signIn' | 'acceptToken' | 'renew'>;

const tokenSchema = z
  .object({access_token: z.string(), expires_in: z.number().optional()})
  .transform(token => ({
    accessToken: token.access_token,
    refreshToken: null,
    expiresAt: expiryAfter(token.expires_in),
  }));

export function requestToken(
  graph: Graph,
  url: string,
  query: Record<string, string>,
): Promise<NetworkResult<Credentials>> {
  return graph.call({method: 'GET', url: withQuery(url, query)}, tokenSchema);
}

const profileSchema = z.object({
  username: z.string(),
  profile_picture_url: z.string().nullish(),
});

export function readProfile(
  graph: Graph,
  access: TokenAccess,
): Promise<NetworkResult<Profile>> {
  const {externalId} = access;
  return graph.get(
    access,
    externalId,
    {fields: 'id,username,profile_picture_url'},
    profileSchema.transform(profile => ({
      externalId,
      handle: profile.username,
      avatarUrl: profile.profile_picture_url ?? null,
    })),
  );
}
