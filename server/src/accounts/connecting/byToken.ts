import {ApiError} from '@ninefold/core';
import type {
  Grant,
  NetworkAdapter,
  Profile,
  TokenAccess,
} from '../../networks/network';
import type {Fault} from '../../networks/result';
import {notSetUp} from './refusals';

function badField(
  field: keyof TokenAccess | 'network',
  message: string,
): ApiError {
  return new ApiError(400, 'invalidInput', message, {
    fields: {[field]: message},
  });
}

function refusalFor(
  {name}: NetworkAdapter,
  {code, action, message}: Fault,
  handle?: string,
): ApiError {
  switch (code) {
    case 'token_refused':
      return badField(
        'accessToken',
        `${name} refused this token. Make a new one and paste all of it`,
      );
    case 'permission_missing':
      return badField(
        'accessToken',
        'This token lacks permission to read and publish. Make a new one that has both',
      );
    case 'not_found':
    case 'refused':
      return handle
        ? badField(
            'accessToken',
            `This token is not for @${handle}. Paste one that is`,
          )
        : badField(
            'externalId',
            `This token reaches no ${name} account with that id. Check that the two belong together`,
          );
    default:
      return action === 'fail'
        ? new ApiError(409, 'networkFault', message)
        : new ApiError(
            502,
            'networkFault',
            `${message} Try again in a few minutes`,
          );
  }
}

/** `handle` is known when the token is to reconnect an account. */
export async function checkPastedToken(
  adapter: NetworkAdapter,
  {externalId, accessToken, handle}: TokenAccess & {handle?: string},
): Promise<Grant> {
  if (!adapter.acceptToken) {
    throw badField(
      'network',
      `${adapter.name} accounts are connected by signing in`,
    );
  }
  if (!adapter.isSetUp) {
    throw notSetUp(adapter);
  }
  const accepted = await adapter.acceptToken({externalId, accessToken});
  if (!accepted.ok) {
    throw refusalFor(adapter, accepted.fault, handle);
  }
  return accepted.value;
}

export function profileWithId({profiles}: Grant, externalId: string): Profile {
  const profile = profiles.find(
    candidate => candidate.externalId === externalId,
  );
  if (!profile) {
    const owners = profiles.map(
      owner => `@${owner.handle}, whose id is ${owner.externalId}`,
    );
    throw badField('externalId', `This token is for ${owners.join('; ')}`);
  }
  return profile;
}
