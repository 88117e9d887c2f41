import {v5 as derivedId} from 'uuid';
import {
  publishingDefaults,
  type ApiError,
  type InputOf,
  type Post,
} from '@ninefold/core';
import {i18n} from '../../../locales';
import type {Notice} from '../../store/notices';
import type {OutboxEntry, Write} from '../../store/outbox';
import {creating} from './postWrites';

interface Rescue {
  notice: Notice;
  /** Takes the refused entry's place in the queue. */
  replacement?: OutboxEntry;
}

function reasonOf({code, message, details}: ApiError): string {
  if (code === 'timeTooSoon') {
    return i18n.t('sync.timePassed');
  }
  return details.thing === 'post' ? i18n.t('sync.postDeleted') : message;
}

/** The same write with some of its values changed. */
function amended(
  entry: OutboxEntry,
  first: Post,
  change: {status: 'draft'; mediaIds?: string[]},
): Write {
  const typed = (entry.typed ?? []).map(post => ({...post, ...change}));
  return entry.name === 'createPosts'
    ? creating(first.workspaceId, typed)
    : {
        name: 'updatePost',
        input: {...(entry.input as InputOf<'updatePost'>), ...change},
        patches: {[first.id]: {...entry.patches[first.id], ...change}},
        typed,
      };
}

/** What to do about a write that was refused after the person had moved on. Typed text is never dropped. */
export function rescue(entry: OutboxEntry, error: ApiError): Rescue {
  const reason = reasonOf(error);
  const typed = entry.typed ?? [];
  const [first] = typed;
  if (!first) {
    return {notice: {id: entry.id, message: i18n.t('sync.refused', {reason})}};
  }
  // Derived, so that two tabs that rescue the same entry make one draft.
  const id = derivedId('rescue', entry.id);
  const retry = (write: Write, postId: string, message: string): Rescue => ({
    notice: {id: postId, postId, message},
    replacement: {...entry, ...write, id},
  });

  const isTooLate = error.status === 409 || error.details.thing === 'post';
  if (entry.name === 'updatePost' && isTooLate) {
    const draft: Post = {
      ...first,
      ...publishingDefaults,
      id,
      status: 'draft',
      scheduledAt: null,
    };
    return retry(
      creating(first.workspaceId, [draft]),
      id,
      i18n.t('sync.editKeptAsDraft', {reason}),
    );
  }
  const keptAsDraft = i18n.t('sync.keptAsDraft', {reason});
  if (error.details.problems && first.status !== 'draft') {
    return retry(
      amended(entry, first, {status: 'draft'}),
      first.id,
      keptAsDraft,
    );
  }
  if (
    error.details.thing === 'photo or video' &&
    typed.some(post => post.mediaIds.length > 0)
  ) {
    return retry(
      amended(entry, first, {status: 'draft', mediaIds: []}),
      first.id,
      keptAsDraft,
    );
  }
  const texts = new Set(typed.flatMap(({caption, note}) => [caption, note]));
  return {
    notice: {
      id: first.id,
      message: i18n.t('sync.notSaved', {reason}),
      keptText: [...texts].filter(Boolean).join('\n\n'),
    },
  };
}
