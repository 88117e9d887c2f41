import {ApiError} from '@ninefold/core';
import type {AccountRow} from '../../db/schema/accounts';
import type {Grant, NetworkAdapter, Profile} from '../../networks/network';

export function notSetUp({name}: NetworkAdapter): ApiError {
  return new ApiError(
    409,
    'notSetUp',
    `${name} is not set up on this server. Ask whoever runs Ninefold to add its credentials`,
  );
}

/** The account's own profile in a grant; a sign-in as anyone else is refused by name. */
export function profileOf(account: AccountRow, {profiles}: Grant): Profile {
  const profile = profiles.find(
    ({externalId}) => externalId === account.externalId,
  );
  if (!profile) {
    const others = profiles.map(({handle}) => `@${handle}`).join(', ');
    throw new ApiError(
      409,
      'wrongAccount',
      `That sign-in is for ${others}. Sign in as @${account.handle} to reconnect it`,
      {accountId: account.id},
    );
  }
  return profile;
}
