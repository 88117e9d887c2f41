import {ApiError, assertImportsPosts, notFound} from '@ninefold/core';
import {expireAccount} from '../../accounts/expireAccount';
import {findAccount} from '../../accounts/findAccounts';
import {countTry} from '../../auth/rateLimits';
import {transact} from '../../db/transact';
import type {Call} from '../../http/route';
import {importPage} from './importPosts';

export async function refreshProfile(
  call: Call<'refreshProfile'>,
): Promise<void> {
  const account = await findAccount(call.db, call.input.accountId);
  if (!account) {
    throw notFound('account');
  }
  assertImportsPosts(account);
  await countTry(call, 'refreshFeed');
  const fault = await importPage(call, account);
  if (fault?.action === 'reconnect') {
    await transact(call.db, tx => expireAccount(tx, account));
    throw new ApiError(409, 'needsReconnecting', fault.message);
  }
  if (fault) {
    throw new ApiError(
      409,
      'networkFault',
      'Instagram did not give its latest posts. Try again in a few minutes',
    );
  }
}
