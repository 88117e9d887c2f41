import {and, eq, gt} from 'drizzle-orm';
import * as z from 'zod';
import {ApiError, type Connection} from '@ninefold/core';
import {now} from '../../db/columns';
import type {Queryable} from '../../db/database';
import {connections} from '../../db/schema/accounts';
import type {Call} from '../../http/route';
import type {Grant, Profile} from '../../networks/network';
import {listAccounts} from '../findAccounts';
import {credentialsSchema, unseal} from '../tokens/seal';
import {requireConnector} from './beginSignIn';
import {profileOf} from './refusals';
import {saveAccount} from './saveAccount';

const grantSchema: z.ZodType<Grant> = z.object({
  credentials: credentialsSchema,
  profiles: z.array(
    z.object({
      externalId: z.string(),
      handle: z.string(),
      avatarUrl: z.string().nullable(),
    }),
  ),
  grantorId: z.string().nullable(),
});

const ENDED = 'This sign-in has ended, or someone else began it. Start again';

function chosenFrom(
  {profiles}: Grant,
  externalIds: string[] | undefined,
): Profile[] {
  const chosen = profiles.filter(
    ({externalId}) => externalIds?.includes(externalId) ?? true,
  );
  if (chosen.length < new Set(externalIds).size) {
    throw new ApiError(
      400,
      'invalidInput',
      'Choose among the accounts of this sign-in',
    );
  }
  return chosen;
}

export async function completeSignIn(
  tx: Queryable,
  {settings, userId, input}: Call<'completeConnection'>,
): Promise<Connection> {
  const [connection] = await tx
    .select()
    .from(connections)
    .where(
      and(
        eq(connections.ticket, input.ticket),
        eq(connections.userId, userId),
        gt(connections.expiresAt, now),
      ),
    )
    .for('update');
  if (!connection) {
    throw new ApiError(404, 'notFound', ENDED);
  }
  const {workspaceId, accountId, network, connectedIds} = connection;
  const reconnecting = await requireConnector(tx, connection);
  if (connectedIds) {
    const all = await listAccounts(tx, workspaceId);
    return {
      status: 'connected',
      accountId,
      accounts: all.filter(({id}) => connectedIds.includes(id)),
    };
  }

  const grant = unseal(settings, connection.sealedGrant, grantSchema);
  if (!grant) {
    throw new ApiError(409, 'signInFailed', connection.refusal ?? ENDED, {
      accountId,
    });
  }
  if (!reconnecting && !input.externalIds && grant.profiles.length > 1) {
    return {status: 'choose', accountId, choices: grant.profiles};
  }
  const profiles = reconnecting
    ? [profileOf(reconnecting, grant)]
    : chosenFrom(grant, input.externalIds);
  const accounts = [];
  for (const profile of profiles) {
    accounts.push(
      await saveAccount(
        tx,
        {settings, workspaceId, userId},
        {network, grant, profile},
      ),
    );
  }
  await tx
    .update(connections)
    .set({sealedGrant: null, connectedIds: accounts.map(({id}) => id)})
    .where(eq(connections.id, connection.id));
  return {status: 'connected', accountId, accounts};
}
