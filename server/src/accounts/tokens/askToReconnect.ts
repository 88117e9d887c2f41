import {eq} from 'drizzle-orm';
import {expiresSoon, networkLimits} from '@ninefold/core';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import {workspaces} from '../../db/schema/people';
import {transact} from '../../db/transact';
import type {Task} from '../../jobs/task';
import {alertUsers} from '../../notifications/alertUsers';

function wordsFor(
  account: AccountRow,
  timeZone: string,
): {title: string; body: string} | null {
  const name = `@${account.handle} on ${networkLimits[account.network].name}`;
  if (account.tokenStatus === 'expired') {
    return {
      title: 'Account needs reconnecting',
      body: `${name} cannot publish until you reconnect it.`,
    };
  }
  if (!account.tokenExpiresAt || !expiresSoon(account)) {
    return null;
  }
  const day = new Date(account.tokenExpiresAt).toLocaleDateString('en-GB', {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  return {
    title: 'Account expires soon',
    body: `Access to ${name} ends on ${day}. Reconnect it to keep publishing.`,
  };
}

/** A push and an e-mail to the Owner and the approvers, unless someone has reconnected since. */
export const askToReconnect: Task<{accountId: string}> = {
  name: 'askToReconnect',
  async run({db}, {accountId}) {
    const [found] = await db
      .select({account: accounts, workspace: workspaces})
      .from(accounts)
      .innerJoin(workspaces, eq(workspaces.id, accounts.workspaceId))
      .where(eq(accounts.id, accountId));
    const words = found && wordsFor(found.account, found.workspace.timezone);
    if (!words) {
      return;
    }
    const {account, workspace} = found;
    await transact(db, tx =>
      alertUsers(
        tx,
        [workspace.ownerId, ...account.approverIds],
        {...words, kind: 'account', workspaceId: workspace.id, accountId},
        {mail: true},
      ),
    );
  },
};
