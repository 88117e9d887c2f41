import type {InputOf, Network} from '@ninefold/core';
import {passSignIn} from '../../../dev/stand-ins/network/answerSignIn';
import type {Person, Team} from '../../support/team';

/** Goes through a network's sign-in as far as the ticket that the app comes back with. */
export async function ticketFor(
  person: Person,
  input: InputOf<'beginConnection'>,
  handles: string,
  decision?: 'deny',
) {
  const {authorizeUrl} = await person.call('beginConnection', input);
  return (await passSignIn(authorizeUrl, handles, decision)).searchParams.get(
    'ticket',
  )!;
}

export async function connect(
  {owner, workspaceId}: Team,
  network: Network,
  handle: string,
) {
  const ticket = await ticketFor(owner, {workspaceId, network}, handle);
  const connection = await owner.call('completeConnection', {ticket});
  if (connection.status !== 'connected') {
    throw new Error('The sign-in asked for a choice');
  }
  return connection.accounts[0]!;
}

export async function accountsOf({owner, workspaceId}: Team) {
  return (await owner.call('listAccounts', {workspaceId})).items;
}
