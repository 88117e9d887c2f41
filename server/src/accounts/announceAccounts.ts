import type {Queryable} from '../db/database';
import {announce} from '../live/announce';

export function announceAccounts(
  tx: Queryable,
  workspaceId: string,
): Promise<void> {
  return announce(tx, {type: 'changed', workspaceId, subject: 'accounts'});
}
