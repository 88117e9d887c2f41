import {ApiError, notFound} from '../api/errors';
import type {Post} from '../posts/models';
import {compareSlots, type Slot} from './gridOrder';
import {canGoOutAt, moveLock, moveLockMessages} from './moveLock';

export type MoveKind = 'swap' | 'insert';
export type Placement = Slot & {status: 'draft' | 'scheduled'};
export type PlacedPost = Slot & Pick<Post, 'id' | 'accountId' | 'status'>;
type SeenTime = Pick<Post, 'id' | 'scheduledAt'>;

export interface Move {
  kind: MoveKind;
  /** The post that moves, then the one whose slot it takes. */
  postIds: [string, string];
  /** Every post that the move touches, as the caller saw it. Equal times go in grid order. */
  seen?: SeenTime[];
  /** Scheduled posts that the caller agrees may become drafts. */
  unschedule?: string[];
  /** Drafts to schedule at the time that they receive. */
  schedule?: string[];
}

/** What a move does to one post. */
export interface Step<Item extends PlacedPost = PlacedPost> {
  post: Item;
  to: Placement;
}

export function feedChanged(): ApiError {
  return new ApiError(
    409,
    'feedChanged',
    'These posts were changed elsewhere. Check the feed and try again',
  );
}

function findMovable<Item extends PlacedPost>(
  posts: Item[],
  id: string,
  now: number,
): Item {
  const post = posts.find(each => each.id === id);
  if (!post) {
    throw notFound('post');
  }
  const lock = moveLock(post, now);
  if (lock) {
    throw new ApiError(409, lock, moveLockMessages[lock], {postId: id});
  }
  return post;
}

/** The posts that trade slots, from the moved one to its target. */
function runOf<Item extends PlacedPost>(
  posts: Item[],
  {kind, postIds}: Move,
  now: number,
): Item[] {
  const moved = findMovable(posts, postIds[0], now);
  const target = findMovable(posts, postIds[1], now);
  if (moved.accountId !== target.accountId) {
    throw new ApiError(400, 'otherAccount', 'Choose two posts of one account');
  }
  if (kind === 'swap') {
    return [moved, target];
  }
  const direction = Math.sign(compareSlots(target, moved));
  const along = (a: Slot, b: Slot): number => direction * compareSlots(a, b);
  const between = posts.filter(
    post =>
      post.accountId === moved.accountId &&
      along(moved, post) < 0 &&
      along(post, target) < 0 &&
      !moveLock(post, now),
  );
  return [moved, ...between.sort(along), target];
}

/** R4. The moved post takes the target's slot, and each other takes the slot before it in the run. */
export function planMove<Item extends PlacedPost>(
  posts: Item[],
  move: Move,
  now: number,
): Step<Item>[] {
  return runOf(posts, move, now).map((post, index, run) => {
    const {scheduledAt, gridOrder} = run.at(index - 1) ?? post;
    const goesOut =
      move.schedule?.includes(post.id) ||
      (post.status === 'scheduled' && canGoOutAt(scheduledAt, now));
    return {
      post,
      to: {scheduledAt, gridOrder, status: goesOut ? 'scheduled' : 'draft'},
    };
  });
}

/** The ids of the scheduled posts that these steps turn into drafts. */
export function unscheduledBy(steps: Step[]): string[] {
  return steps.flatMap(({post, to}) =>
    post.status === 'scheduled' && to.status === 'draft' ? post.id : [],
  );
}

/** The `seen` of a move that touches these posts. */
export function seenTimes(posts: PlacedPost[]): SeenTime[] {
  return [...posts]
    .sort((a, b) => compareSlots(b, a))
    .map(({id, scheduledAt}) => ({id, scheduledAt}));
}

function isAsSeen(steps: Step[], seen: SeenTime[]): boolean {
  const actual = seenTimes(steps.map(({post}) => post));
  return (
    seen.length === actual.length &&
    seen
      .map((each, index) => ({...each, gridOrder: -index}))
      .sort((a, b) => compareSlots(b, a))
      .every(
        ({id, scheduledAt}, index) =>
          id === actual[index]?.id && scheduledAt === actual[index].scheduledAt,
      )
  );
}

/** Plans a move, and refuses it if it would do anything that its caller did not expect. */
export function checkMove<Item extends PlacedPost>(
  posts: Item[],
  move: Move,
  now: number,
): Step<Item>[] {
  const steps = planMove(posts, move, now);
  if (move.seen && !isAsSeen(steps, move.seen)) {
    throw feedChanged();
  }
  const postIds = unscheduledBy(steps);
  if (postIds.some(id => !move.unschedule?.includes(id))) {
    throw new ApiError(
      409,
      'wouldUnschedule',
      'This move would turn a scheduled post into a draft, so it has to be confirmed',
      {postIds},
    );
  }
  return steps;
}

/** The move that puts back every time and status that `steps` changed. */
export function undoOf({kind, postIds}: Move, steps: Step[]): Move {
  const [movedId, targetId] = postIds;
  return {
    kind,
    postIds: [movedId, steps[1]?.post.id ?? targetId],
    seen: seenTimes(steps.map(({post, to}) => ({...post, ...to}))),
    schedule: unscheduledBy(steps),
  };
}
