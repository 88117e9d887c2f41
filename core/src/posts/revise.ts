import {checkContent, type SlideFacts} from '../rules/content';
import {refuseProblems} from '../rules/problem';
import {publishModeFor, type ModeFacts} from '../rules/publishMode';
import {checkTime} from '../rules/time';
import {
  editableFields,
  type EditableField,
  type Post,
  type PostFields,
  type PostFormat,
  type PostStatus,
} from './models';
import {editLock, lockedError} from './status';

export type PostChanges = Partial<PostFields> & {
  status?: 'draft' | 'scheduled';
};

export type Revision = PostFields &
  Pick<Post, 'status' | 'publishMode' | 'format'>;

type Revisable = Omit<Revision, 'format'> & Pick<Post, 'errorCode'>;

/** The account and the slides that the post has once changed. */
export interface Surroundings {
  account: ModeFacts;
  slides: SlideFacts[];
  now: number;
}

/** A new post is a revision of this. */
export function blankDraft(accountId: string): Revisable {
  return {
    accountId,
    mediaIds: [],
    caption: '',
    scheduledAt: null,
    byHand: false,
    note: '',
    status: 'draft',
    publishMode: 'notify',
    errorCode: null,
  };
}

function formatOf(slides: Pick<SlideFacts, 'type'>[]): PostFormat {
  if (slides.length === 1) {
    return slides[0]?.type === 'video' ? 'video' : 'single';
  }
  return slides.length === 0 ? 'text' : 'carousel';
}

/** The fields that `values` gives and that the post holds otherwise. */
export function differingFields(
  post: PostFields,
  values: Partial<PostFields>,
): EditableField[] {
  return editableFields.filter(
    field =>
      values[field] !== undefined &&
      JSON.stringify(values[field]) !== JSON.stringify(post[field]),
  );
}

export function pickFields(
  values: Partial<PostFields>,
  fields: readonly EditableField[],
): Partial<PostFields> {
  return Object.fromEntries(fields.map(field => [field, values[field]]));
}

/** The fields in which a save replaces a change that its author had not seen. */
export function overwrittenFields(
  post: PostFields,
  changes: Partial<PostFields>,
  seen: Partial<PostFields> = {},
): EditableField[] {
  const unseen = differingFields(post, seen);
  return differingFields(post, changes).filter(field => unseen.includes(field));
}

function statusAfter(post: Revisable, changes: PostChanges): PostStatus {
  const hasNewTime = differingFields(post, changes).includes('scheduledAt');
  return (
    changes.status ??
    (hasNewTime && post.status !== 'draft' ? 'scheduled' : post.status)
  );
}

/** A post with changes made to it, whether or not the rules allow them. */
export function applyChanges(
  post: Revisable,
  changes: PostChanges,
  {account, slides}: Omit<Surroundings, 'now'>,
): Revision {
  const changed = differingFields(post, changes);
  const fields = {
    ...(pickFields(post, editableFields) as PostFields),
    ...pickFields(changes, changed),
  };
  const status = statusAfter(post, changes);
  // A token that dies after scheduling must not turn Auto into Notify.
  const keepsMode =
    status === post.status &&
    status !== 'draft' &&
    (status !== 'scheduled' ||
      !(changed.includes('accountId') || changed.includes('byHand')));
  return {
    ...fields,
    status,
    format: formatOf(slides),
    publishMode: keepsMode
      ? post.publishMode
      : publishModeFor(account, fields.byHand),
  };
}

function assertUnlocked(post: Revisable): void {
  const lock = editLock(post);
  if (lock) {
    throw lockedError(lock);
  }
}

/** Applies an edit under R1 to R3 and the status flow, or throws its refusal. */
export function revise(
  post: Revisable,
  changes: PostChanges,
  surroundings: Surroundings,
): Revision {
  assertUnlocked(post);
  const revision = applyChanges(post, changes, surroundings);
  if (revision.status === 'scheduled' || revision.status === 'notified') {
    const {account, slides, now} = surroundings;
    // An unchanged time is not checked, so a typo can be mended a minute before it.
    const setsTime =
      revision.status !== post.status ||
      revision.scheduledAt !== post.scheduledAt;
    refuseProblems([
      ...checkContent({...revision, network: account.network, slides}),
      ...(setsTime ? checkTime(revision.scheduledAt, now) : []),
    ]);
  }
  return revision;
}

/** Post now: scheduled for this instant, under every rule but R3. */
export function reviseForNow(
  post: Revisable,
  surroundings: Surroundings,
): Revision {
  assertUnlocked(post);
  const {account, slides, now} = surroundings;
  const revision = applyChanges(
    post,
    {status: 'scheduled', scheduledAt: new Date(now).toISOString()},
    surroundings,
  );
  refuseProblems(checkContent({...revision, network: account.network, slides}));
  return revision;
}
