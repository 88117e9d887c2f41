import {MINUTE_MS} from '@ninefold/core';
import type {AccountRow} from '../db/schema/accounts';
import type {Credentials} from '../networks/network';
import type {AccountAccess} from '../networks/publisher';
import type {NetworkResult} from '../networks/result';
import type {Services} from '../services';
import {renewToken} from './tokens/renewToken';
import {credentialsOf} from './tokens/tokenColumns';

const ONE_CALL_MS = MINUTE_MS;

export type AccountWithToken = Pick<
  AccountRow,
  'id' | 'network' | 'externalId' | 'handle' | 'tokenStatus' | 'sealedTokens'
>;

/**
 * Calls a network as an account. A token that can be refreshed is refreshed first if it
 * ends within `neededForMs`, or else once the network refuses it; `call` then runs again.
 */
export async function withAccess<Value>(
  services: Services,
  account: AccountWithToken,
  call: (access: AccountAccess) => Promise<NetworkResult<Value>>,
  neededForMs = ONE_CALL_MS,
): Promise<NetworkResult<Value>> {
  const stored = credentialsOf(services.settings, account);
  if (!stored.ok) {
    return stored;
  }
  const {id, network, externalId, handle} = account;
  const callWith = ({accessToken}: Credentials) =>
    call({externalId, handle, accessToken});
  const {renew} = services.networks[network];
  const {refreshToken, expiresAt} = stored.value;
  if (!renew || !refreshToken) {
    return callWith(stored.value);
  }
  const leftMs = (expiresAt?.getTime() ?? Infinity) - Date.now();
  const endsSoon = leftMs <= neededForMs;
  if (!endsSoon) {
    const result = await callWith(stored.value);
    if (result.ok || result.fault.code !== 'token_refused') {
      return result;
    }
  }
  const renewed = await renewToken(services, id, stored.value, renew);
  if (renewed.ok) {
    return callWith(renewed.value);
  }
  // An early refresh that fails need not hold up a token that still works.
  return endsSoon && leftMs > ONE_CALL_MS ? callWith(stored.value) : renewed;
}
