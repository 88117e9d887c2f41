import {randomBytes} from 'node:crypto';
import {lt} from 'drizzle-orm';
import {fromNow, HOUR_MS, type OutputOf} from '@ninefold/core';
import {now} from '../../db/columns';
import type {Queryable} from '../../db/database';
import {
  connections,
  type AccountRow,
  type ConnectionRow,
} from '../../db/schema/accounts';
import {requireStanding} from '../../http/access';
import type {Call} from '../../http/route';
import type {Task} from '../../jobs/task';
import type {NetworkAdapter} from '../../networks/network';
import {findAccountToReconnect} from '../findAccounts';
import {seal} from '../tokens/seal';
import {notSetUp} from './refusals';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Operators register this path with the network, so it must not change. */
export function callbackPath({name}: NetworkAdapter): string {
  return `/networks/${name.toLowerCase()}/callback`;
}

/** Connecting is the Owner's; reconnecting also the approvers'. Gives the account to reconnect. */
export async function requireConnector(
  db: Queryable,
  {
    userId,
    workspaceId,
    accountId,
  }: Pick<ConnectionRow, 'userId' | 'workspaceId' | 'accountId'>,
): Promise<AccountRow | null> {
  const standing = await requireStanding(
    db,
    userId,
    accountId ? 'member' : 'owner',
    {workspaceId},
  );
  return accountId
    ? findAccountToReconnect(db, {...standing, userId}, accountId)
    : null;
}

export async function beginSignIn({
  db,
  settings,
  networks,
  userId,
  input,
}: Call<'beginConnection'>): Promise<OutputOf<'beginConnection'>> {
  const asked = {...input, userId, accountId: input.accountId ?? null};
  const {network} = (await requireConnector(db, asked)) ?? input;
  const adapter = networks[network];
  if (!adapter.isSetUp || !adapter.signIn) {
    throw notSetUp(adapter);
  }
  const [state, verifier] = [newSecret(), newSecret()];
  await db.insert(connections).values({
    ...asked,
    network,
    state,
    sealedVerifier: seal(settings, verifier),
    expiresAt: fromNow(HOUR_MS),
  });
  const redirectUri = settings.PUBLIC_URL + callbackPath(adapter);
  return {
    authorizeUrl: adapter.signIn.authorizeUrl({state, verifier, redirectUri}),
  };
}

export const forgetOldSignIns: Task<void> = {
  name: 'forgetOldSignIns',
  cron: '41 * * * *',
  async run({db}) {
    await db.delete(connections).where(lt(connections.expiresAt, now));
  },
};
