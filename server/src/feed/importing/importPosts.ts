import {eq} from 'drizzle-orm';
import {fromNow, importsPosts} from '@ninefold/core';
import {findAccount} from '../../accounts/findAccounts';
import {withAccess} from '../../accounts/withAccess';
import type {Queryable} from '../../db/database';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import {transact} from '../../db/transact';
import {addJobs, type Job} from '../../jobs/queue';
import type {Task} from '../../jobs/task';
import {announce} from '../../live/announce';
import {discardFiles} from '../../media/cleanUp';
import type {Fault} from '../../networks/result';
import type {Services} from '../../services';
import {savePage} from './savePage';
import {copyThumbnails, importFolderOf} from './thumbnails';

/** How far an import has come. Empty for one that has yet to begin. */
interface Progress {
  cursor?: string;
  startedAt?: string;
}

type Payload = Progress & {accountId: string};

// Spread out, so that imports never crowd out a post that is due.
const GAP_BETWEEN_ACCOUNTS_MS = 2000;

/** An account has one waiting import at most, and a newer one takes its place. */
function importJob(payload: Payload, inMs = 0): Job<Payload> {
  return {
    payload,
    key: `importPosts:${payload.accountId}`,
    runAt: fromNow(inMs),
    maxAttempts: 8,
  };
}

/** Imports one page of a profile and leaves the next to a job. Gives Instagram's fault, if any. */
export async function importPage(
  services: Services,
  account: AccountRow,
  {cursor, startedAt = fromNow()}: Progress = {},
): Promise<Fault | null> {
  const {id: accountId, workspaceId} = account;
  const read = await withAccess(services, account, access =>
    services.networks.photo.existingPosts(access, {cursor}),
  );
  if (!read.ok) {
    return read.fault;
  }
  const page = read.value;
  const thumbKeys = await copyThumbnails(services, account, page.items);
  await transact(services.db, async tx => {
    // Pages of one account are saved one at a time, and never beside its removal.
    const [present] = await tx
      .select({id: accounts.id})
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for('no key update');
    if (!present) {
      return discardFiles(tx, [importFolderOf(account)]);
    }
    await savePage(tx, {...page, accountId, startedAt, thumbKeys});
    if (page.nextCursor) {
      await addJobs(tx, importPosts, [
        importJob({accountId, startedAt, cursor: page.nextCursor}),
      ]);
    }
    if (!cursor || !page.nextCursor) {
      await announce(tx, {type: 'changed', workspaceId, subject: 'feed'});
    }
  });
  return null;
}

export const importPosts: Task<Payload> = {
  name: 'importPosts',
  async run(services, {accountId, ...progress}) {
    const account = await findAccount(services.db, accountId);
    const fault = account && (await importPage(services, account, progress));
    if (fault?.action === 'retry' || fault?.action === 'wait') {
      throw new Error(fault.message);
    }
  },
};

export function queueImports(
  tx: Queryable,
  wanted: Pick<AccountRow, 'id' | 'network' | 'kind'>[],
): Promise<void> {
  return addJobs(
    tx,
    importPosts,
    wanted
      .filter(importsPosts)
      .map(({id}, index) =>
        importJob({accountId: id}, index * GAP_BETWEEN_ACCOUNTS_MS),
      ),
  );
}

export const importDaily: Task<void> = {
  name: 'importDaily',
  cron: '47 4 * * *',
  async run({db}) {
    const {id, network, kind, tokenStatus} = accounts;
    await queueImports(
      db,
      await db
        .select({id, network, kind})
        .from(accounts)
        .where(eq(tokenStatus, 'connected')),
    );
  },
};
