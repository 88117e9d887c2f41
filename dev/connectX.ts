import type {SocialAccount} from '@ninefold/core';
import type {Client} from './client';
import {passSignIn} from './stand-ins/network/answerSignIn';

/** Goes through X's sign-in on the stand-in, without a browser. */
export async function connectX(
  owner: Client,
  workspaceId: string,
  handle: string,
): Promise<SocialAccount> {
  const {authorizeUrl} = await owner.call('beginConnection', {
    workspaceId,
    network: 'shorttext',
  });
  const ticket =
    (await passSignIn(authorizeUrl, handle)).searchParams.get('ticket') ?? '';
  const connection = await owner.call('completeConnection', {ticket});
  const account = connection.status === 'connected' && connection.accounts[0];
  if (!account) {
    throw new Error(`@${handle} was not connected`);
  }
  return account;
}
