import type {SocialAccount} from '../accounts/models';
import {ApiError} from '../api/errors';
import type {Post} from '../posts/models';
import {editLock} from '../posts/status';
import {MINUTE_MS} from '../time/durations';
import {handPostingDefaults} from './models';
import {hasComeDue, isToPost, mayHandPost, type TeamMember} from './standing';

type HandPost = Omit<Post, 'thumbUrl'>;
export type HandChange = Partial<HandPost>;

/** Who acts on which post, and when. */
export interface HandScene {
  post: HandPost;
  account: Pick<SocialAccount, 'approverIds'>;
  member: TeamMember;
  now: number;
}

/** What a write that may have waited for a connection says of its own moment. */
export interface Moment {
  doneAt?: string;
  seenDueAt?: string;
}

/** A phone's own reminder can fire a little before the server's clock agrees. */
const CLOCK_SLACK_MS = MINUTE_MS;

const nobodyOnIt = {claimedBy: null, claimedAt: null, snoozedUntil: null};

const instantAt = (ms: number): string => new Date(ms).toISOString();

const timeOf = ({now}: HandScene, {doneAt}: Moment): number =>
  doneAt ? Math.min(Date.parse(doneAt), now) : now;

function assertAllowed({account, member}: HandScene): void {
  if (!mayHandPost(account, member)) {
    throw new ApiError(
      403,
      'approversOnly',
      "Only the Owner and this account's approvers can post it",
    );
  }
}

function notWaiting({status}: HandPost): ApiError {
  if (status === 'published') {
    return new ApiError(409, 'alreadyPosted', 'This post was already posted');
  }
  return status === 'skipped'
    ? new ApiError(409, 'alreadySkipped', 'This post was already skipped')
    : new ApiError(409, 'notWaiting', 'This post is not waiting to be posted');
}

function assertWaiting(scene: HandScene, {seenDueAt}: Moment = {}): void {
  const {post, now} = scene;
  assertAllowed(scene);
  if (seenDueAt && seenDueAt !== post.scheduledAt) {
    throw new ApiError(409, 'postMoved', 'This post was moved to another time');
  }
  if (!isToPost(post, now + CLOCK_SLACK_MS)) {
    throw notWaiting(post);
  }
}

const stillWaiting = ({post, now}: HandScene): HandChange => ({
  ...nobodyOnIt,
  status: 'notified',
  notifiedAt: post.notifiedAt ?? instantAt(now),
});

const handled = (scene: HandScene, moment: Moment): HandChange => ({
  ...nobodyOnIt,
  handledBy: scene.member.userId,
  handledAt: instantAt(timeOf(scene, moment)),
});

function claimPost(
  scene: HandScene,
  {takeOver}: {takeOver?: boolean},
): HandChange {
  const {post, member, now} = scene;
  assertWaiting(scene);
  const isMine = post.claimedBy === member.userId;
  if (post.claimedBy && !isMine && !takeOver) {
    throw new ApiError(409, 'claimed', 'Someone else is posting this', {
      claimedBy: post.claimedBy,
    });
  }
  return {
    ...stillWaiting(scene),
    claimedBy: member.userId,
    claimedAt: isMine ? post.claimedAt : instantAt(now),
  };
}

function markPosted(
  scene: HandScene,
  {link, ...moment}: Moment & {link?: string},
): HandChange {
  const {post, member, now} = scene;
  assertAllowed(scene);
  if (link && post.status === 'published' && post.handledBy === member.userId) {
    return {permalink: link};
  }
  // Posted from a stale reminder, it is live all the same: to refuse would have it go out twice.
  const wasDue = hasComeDue(moment.seenDueAt, now) && !editLock(post);
  if (!wasDue && !isToPost(post, now + CLOCK_SLACK_MS)) {
    throw notWaiting(post);
  }
  const record = handled(scene, moment);
  return {
    ...record,
    status: 'published',
    publishedAt: record.handledAt,
    permalink: link ?? null,
    errorCode: null,
    errorMessage: null,
  };
}

function skipPost(scene: HandScene, moment: Moment): HandChange {
  assertWaiting(scene, moment);
  return {...handled(scene, moment), status: 'skipped'};
}

function snoozePost(
  scene: HandScene,
  {minutes, ...moment}: Moment & {minutes: number},
): HandChange {
  assertWaiting(scene, moment);
  return {
    ...stillWaiting(scene),
    snoozedUntil: instantAt(timeOf(scene, moment) + minutes * MINUTE_MS),
  };
}

function reopenPost(scene: HandScene): HandChange {
  const {post, member, now} = scene;
  assertAllowed(scene);
  // An Undo that waited for a connection must not take back a teammate's work.
  if (post.handledBy !== member.userId) {
    throw new ApiError(
      409,
      'notYoursToUndo',
      'Only the person who posted or skipped it can undo that',
    );
  }
  const undone = {...handPostingDefaults, publishedAt: null, permalink: null};
  if (!post.notifiedAt && !hasComeDue(post.scheduledAt, now)) {
    // It had been moved or made a draft, and may no longer pass the rules for scheduling.
    return {...undone, status: 'draft'};
  }
  return {
    ...undone,
    status: 'notified',
    publishMode: 'notify',
    notifiedAt: instantAt(now),
  };
}

export interface HandInputs {
  claimPost: Parameters<typeof claimPost>[1];
  markPosted: Parameters<typeof markPosted>[1];
  skipPost: Moment;
  snoozePost: Parameters<typeof snoozePost>[1];
  reopenPost: object;
}
export type HandAction = keyof HandInputs;

/** What each action changes in a post. Each throws its refusal. */
export const handActions: {
  [Name in HandAction]: (
    scene: HandScene,
    input: HandInputs[Name],
  ) => HandChange;
} = {claimPost, markPosted, skipPost, snoozePost, reopenPost};
