import type {AccountRow} from '../../db/schema/accounts';
import type {Credentials} from '../../networks/network';
import {faulted, succeeded, type NetworkResult} from '../../networks/result';
import type {Settings} from '../../settings';
import {credentialsSchema, seal, unseal} from './seal';

export function tokenColumns(
  settings: Settings,
  credentials: Credentials,
): Pick<AccountRow, 'sealedTokens' | 'tokenExpiresAt'> {
  const {refreshToken, expiresAt} = credentials;
  return {
    sealedTokens: seal(settings, credentials),
    // With a refresh token, the end of one access token is nobody's concern.
    tokenExpiresAt: refreshToken ? null : (expiresAt?.toISOString() ?? null),
  };
}

export function credentialsOf(
  settings: Settings,
  {tokenStatus, sealedTokens}: Pick<AccountRow, 'tokenStatus' | 'sealedTokens'>,
): NetworkResult<Credentials> {
  const credentials =
    tokenStatus === 'connected' &&
    unseal(settings, sealedTokens, credentialsSchema);
  return credentials
    ? succeeded(credentials)
    : faulted({
        action: 'reconnect',
        code: 'no_token',
        message: 'Account needs reconnecting',
      });
}
