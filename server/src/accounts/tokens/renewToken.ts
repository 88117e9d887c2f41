import {setTimeout as sleep} from 'node:timers/promises';
import {and, eq, isNull, lt, or, sql} from 'drizzle-orm';
import {now} from '../../db/columns';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import type {Credentials, NetworkAdapter} from '../../networks/network';
import type {NetworkResult} from '../../networks/result';
import type {Services} from '../../services';
import {findAccount} from '../findAccounts';
import {credentialsOf, tokenColumns} from './tokenColumns';

// Outlasts the network call's own time-out.
const LEASE_END = sql`now() + interval '35 seconds'`;
const LOOK_AGAIN_MS = 100;
const GONE = {tokenStatus: 'expired', sealedTokens: null} as const;

/** A lease, not a row lock: a slow network then ties up no database connection. */
async function takeLease(
  {db}: Services,
  {id, sealedTokens}: AccountRow,
): Promise<boolean> {
  const {rowCount} = await db
    .update(accounts)
    .set({renewingUntil: LEASE_END})
    .where(
      and(
        eq(accounts.id, id),
        eq(accounts.sealedTokens, sealedTokens ?? ''),
        or(isNull(accounts.renewingUntil), lt(accounts.renewingUntil, now)),
      ),
    );
  return rowCount === 1;
}

async function endLease(
  {db, settings}: Services,
  {id, connectionId}: AccountRow,
  renewed: NetworkResult<Credentials>,
): Promise<void> {
  const save = () =>
    db
      .update(accounts)
      .set({
        renewingUntil: null,
        ...(renewed.ok && tokenColumns(settings, renewed.value)),
      })
      .where(and(eq(accounts.id, id), eq(accounts.connectionId, connectionId)));
  // The old refresh token is spent, so a dropped connection must not lose the new one.
  await save().catch(save);
}

/**
 * Credentials newer than `stale`. A refresh token works once, so among all callers on
 * all server copies one renews, and the rest use what it stored.
 */
export async function renewToken(
  services: Services,
  accountId: string,
  stale: Credentials,
  renew: NonNullable<NetworkAdapter['renew']>,
): Promise<NetworkResult<Credentials>> {
  for (;;) {
    const account = await findAccount(services.db, accountId);
    const stored = credentialsOf(services.settings, account ?? GONE);
    if (
      !account ||
      !stored.ok ||
      stored.value.accessToken !== stale.accessToken
    ) {
      return stored;
    }
    if (await takeLease(services, account)) {
      const renewed = await renew(stored.value);
      await endLease(services, account, renewed);
      return renewed;
    }
    await sleep(LOOK_AGAIN_MS);
  }
}
