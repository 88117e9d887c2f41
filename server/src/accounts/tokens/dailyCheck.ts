import {and, eq, isNotNull, sql} from 'drizzle-orm';
import {DAY_MS, expiresSoon, fromNow} from '@ninefold/core';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import {transact} from '../../db/transact';
import {addJobs} from '../../jobs/queue';
import type {Task} from '../../jobs/task';
import type {Services} from '../../services';
import {copyProfile} from '../copyProfile';
import {expireAccount} from '../expireAccount';
import {findAccount} from '../findAccounts';
import {withAccess} from '../withAccess';
import {askToReconnect} from './askToReconnect';
import {renewToken} from './renewToken';
import {credentialsOf} from './tokenColumns';

// Half of a 60-day token's life, which leaves a month of daily tries.
const RENEW_AHEAD_MS = 30 * DAY_MS;
// Spread out, so that the checks never crowd out a post that is due.
const GAP_BETWEEN_CHECKS_MS = 200;

async function renewEarly(
  services: Services,
  account: AccountRow,
): Promise<void> {
  const {renew} = services.networks[account.network];
  const stored = credentialsOf(services.settings, account);
  // `withAccess` looks after those that come with a refresh token.
  if (!renew || !stored.ok || stored.value.refreshToken) {
    return;
  }
  if ((stored.value.expiresAt?.getTime() ?? 0) < Date.now() + RENEW_AHEAD_MS) {
    await renewToken(services, account.id, stored.value, renew);
  }
}

async function warnOfExpiry({db}: Services, accountId: string): Promise<void> {
  const account = await findAccount(db, accountId);
  if (!account || !expiresSoon(account)) {
    return;
  }
  await transact(db, async tx => {
    const {rowCount} = await tx
      .update(accounts)
      .set({warnedOfExpiry: account.tokenExpiresAt})
      .where(
        and(
          eq(accounts.id, accountId),
          sql`${accounts.warnedOfExpiry} is distinct from ${accounts.tokenExpiresAt}`,
        ),
      );
    if (rowCount) {
      await addJobs(tx, askToReconnect, [{payload: {accountId}}]);
    }
  });
}

export const checkAccount: Task<{accountId: string}> = {
  name: 'checkAccount',
  async run(services, {accountId}) {
    const {db, networks} = services;
    const account = await findAccount(db, accountId);
    if (!account) {
      return;
    }
    const profile = await withAccess(
      services,
      account,
      networks[account.network].profile,
    );
    if (!profile.ok && profile.fault.action === 'reconnect') {
      await transact(db, tx => expireAccount(tx, account));
      return;
    }
    await renewEarly(services, account);
    await warnOfExpiry(services, accountId);
    if (profile.ok) {
      await copyProfile.run(services, {accountId, ...profile.value});
    }
  },
};

export const checkAccounts: Task<void> = {
  name: 'checkAccounts',
  cron: '23 7 * * *',
  async run({db}) {
    const due = await db
      .select({accountId: accounts.id})
      .from(accounts)
      .where(
        and(
          eq(accounts.tokenStatus, 'connected'),
          isNotNull(accounts.sealedTokens),
        ),
      );
    await addJobs(
      db,
      checkAccount,
      due.map((payload, index) => ({
        payload,
        key: `checkAccount:${payload.accountId}`,
        runAt: fromNow(index * GAP_BETWEEN_CHECKS_MS),
      })),
    );
  },
};
