import {and, eq} from 'drizzle-orm';
import type {Queryable} from '../db/database';
import {accounts, type AccountRow} from '../db/schema/accounts';
import {addJobs} from '../jobs/queue';
import {announceAccounts} from './announceAccounts';
import {askToReconnect} from './tokens/askToReconnect';

/** Tells people once, however many posts meet the dead token. Does nothing after a Reconnect. */
export async function expireAccount(
  tx: Queryable,
  {id, connectionId}: Pick<AccountRow, 'id' | 'connectionId'>,
): Promise<void> {
  const [expired] = await tx
    .update(accounts)
    .set({tokenStatus: 'expired'})
    .where(
      and(
        eq(accounts.id, id),
        eq(accounts.connectionId, connectionId),
        eq(accounts.tokenStatus, 'connected'),
      ),
    )
    .returning({workspaceId: accounts.workspaceId});
  if (expired) {
    await addJobs(tx, askToReconnect, [{payload: {accountId: id}}]);
    await announceAccounts(tx, expired.workspaceId);
  }
}
