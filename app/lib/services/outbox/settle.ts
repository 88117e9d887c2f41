import type {ApiError} from '@ninefold/core';
import {i18n} from '../../../locales';
import {noticeAdded} from '../../store/notices';
import {entriesAdded, entryLeft, type OutboxEntry} from '../../store/outbox';
import type {Basics} from '../basics';
import {forgetEntry, storeEntry} from './entryStorage';
import {deletedBy, postsIn} from './postWrites';
import {rescue} from './rescue';

/** The refusal says that what the entry asks for is already so. */
export function isAlreadyDone({name}: OutboxEntry, {code}: ApiError): boolean {
  return code === (name === 'deletePost' ? 'notFound' : 'postExists');
}

export function settleSent(
  {store, platform}: Basics,
  entry: OutboxEntry,
  output: unknown,
): Promise<void> {
  const posts = postsIn(output);
  store.dispatch(
    entryLeft({id: entry.id, posts, removedIds: deletedBy(entry)}),
  );
  const {overwritten = []}: {overwritten?: string[]} = Object(output);
  if (entry.isDelayed && overwritten.length > 0) {
    store.dispatch(
      noticeAdded({
        id: entry.id,
        postId: posts[0]?.id,
        message: i18n.t('sync.overwrote'),
      }),
    );
  }
  return forgetEntry(platform.storage, entry);
}

/** The sender of a write that went at once is told of the refusal, and still has the text. */
export async function settleRefused(
  {store, platform}: Basics,
  entry: OutboxEntry,
  error: ApiError,
): Promise<void> {
  if (entry.isDelayed) {
    const {notice, replacement} = rescue(entry, error);
    store.dispatch(noticeAdded(notice));
    if (replacement) {
      store.dispatch(entriesAdded([replacement]));
      // It is sent next, so a full device must not stop the queue here.
      await Promise.allSettled([storeEntry(platform.storage, replacement)]);
    }
  }
  store.dispatch(entryLeft({id: entry.id}));
  await forgetEntry(platform.storage, entry);
}
