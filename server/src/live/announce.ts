import {sql} from 'drizzle-orm';
import type {LiveSubject, PushMessage} from '@ninefold/core';
import type {Queryable} from '../db/database';

export const LIVE_CHANNEL = 'ninefold_live';

/** What one server copy tells the others. Records go by id, as NOTIFY takes 8,000 bytes. */
export type Notice =
  | {type: 'posts' | 'media'; workspaceId: string; ids: string[]}
  | {type: 'changed'; workspaceId: string; subject: LiveSubject}
  /** A user's sessions or memberships changed. */
  | {type: 'access'; userId: string}
  | {type: 'alert'; userId: string; message: PushMessage};

const IDS_IN_A_NOTICE = 150;

/** Reaches open apps once the transaction commits. */
export async function announce(
  tx: Queryable,
  ...notices: Notice[]
): Promise<void> {
  if (notices.length > 0) {
    await tx.execute(sql`
      select pg_notify(${LIVE_CHANNEL}, notice::text)
      from json_array_elements(${JSON.stringify(notices)}::json) notice`);
  }
}

/** The notices for records that were added, changed or removed. */
export function recordNotices(
  type: 'posts' | 'media',
  records: {id: string; workspaceId: string}[],
): Notice[] {
  const notices: Notice[] = [];
  const filling = new Map<string, string[]>();
  for (const {id, workspaceId} of records) {
    let ids = filling.get(workspaceId);
    if (!ids || ids.length === IDS_IN_A_NOTICE) {
      ids = [];
      filling.set(workspaceId, ids);
      notices.push({type, workspaceId, ids});
    }
    ids.push(id);
  }
  return notices;
}
