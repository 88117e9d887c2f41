import {
  freeSlots,
  startOfDay,
  toWallTime,
  type WallTime,
  type Workspace,
} from '@ninefold/core';
import {useState} from 'react';
import {loadPosts} from '../../../lib/services/posts/loadPosts';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectPosts} from '../../../lib/store/shownPosts';

/** The next day on which none of these accounts has another post. */
export function useNextFreeSlot(
  workspace: Workspace,
  accountIds: string[],
  postId?: string,
): {busy: boolean; find: () => Promise<WallTime | null>} {
  const runtime = useRuntime();
  const [busy, setBusy] = useState(false);
  const {id, timezone} = workspace;

  async function find(): Promise<WallTime | null> {
    const from = startOfDay(toWallTime(Date.now(), timezone).day, timezone);
    setBusy(true);
    // Without a connection, the cached posts decide.
    await Promise.allSettled(
      accountIds.map(accountId => loadPosts(runtime, id, {accountId, from})),
    );
    setBusy(false);
    const others = selectPosts(runtime.store.getState()).filter(
      post =>
        post.id !== postId &&
        (accountIds.length === 0 || accountIds.includes(post.accountId)),
    );
    const [slot] = freeSlots(others, workspace, 1, Date.now());
    return slot ? toWallTime(slot, timezone) : null;
  }

  return {busy, find};
}
