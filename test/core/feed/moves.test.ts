import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  checkMove,
  compareSlots,
  isFarEnoughAhead,
  MINUTE_MS,
  moveLock,
  planMove,
  postStatusSchema,
  seenTimes,
  slotDrafts,
  undoOf,
  unscheduledBy,
  type Move,
  type MoveKind,
  type PlacedPost,
  type PostStatus,
  type Step,
} from '@ninefold/core';

const now = Date.parse('2027-01-11T09:00:00Z');
const inMinutes = (minutes: number) =>
  new Date(now + minutes * MINUTE_MS).toISOString();

/** Posts named a, b, c and so on, each given as a status and its minutes from now. */
const feedOf = (...posts: [PostStatus, number | null][]) =>
  posts.map(([status, minutes], index): PlacedPost => ({
    id: String.fromCharCode(97 + index),
    accountId: 'account',
    gridOrder: index,
    status,
    scheduledAt: minutes === null ? null : inMinutes(minutes),
  }));

const moving = (kind: MoveKind, from: string, to: string): Move => ({
  kind,
  postIds: [from, to],
});
const taking = (posts: PlacedPost[], steps: Step[]) =>
  posts.map(post => ({
    ...post,
    ...steps.find(step => step.post.id === post.id)?.to,
  }));
const after = (posts: PlacedPost[], move: Move) =>
  taking(posts, checkMove(posts, move, now));
const orderOf = (posts: PlacedPost[]) =>
  posts
    .toSorted(compareSlots)
    .map(({id}) => id)
    .join('');
const slotsOf = (posts: PlacedPost[]) =>
  posts.toSorted(compareSlots).map(post => [post.scheduledAt, post.gridOrder]);
const refusal = (status: number, code: string) =>
  expect.objectContaining({status, code});

describe('a move', () => {
  const four = feedOf(
    ['scheduled', 60],
    ['scheduled', 120],
    ['scheduled', 120],
    ['scheduled', 240],
  );

  test.each([
    ['swap', 'a', 'd', 'dbca'],
    ['swap', 'b', 'c', 'acbd'],
    ['insert', 'a', 'd', 'bcda'],
    ['insert', 'd', 'b', 'adbc'],
  ] as const)('%s of %s into %s gives %s', (kind, from, to, order) => {
    expect(orderOf(after(four, moving(kind, from, to)))).toBe(order);
  });

  test('by insert passes over locked posts and those of other accounts', () => {
    const posts = feedOf(
      ['scheduled', 60],
      ['failed', 90],
      ['draft', 100],
      ['scheduled', 120],
    );
    posts[2]!.accountId = 'other';
    expect(orderOf(after(posts, moving('insert', 'a', 'd')))).toBe('dbca');
    expect(() => after(posts, moving('swap', 'a', 'c'))).toThrow(
      refusal(400, 'otherAccount'),
    );
  });

  test('cannot take a slot that is under five minutes away', () => {
    const posts = feedOf(
      ['scheduled', 4.99],
      ['scheduled', 5],
      ['scheduled', 60],
    );
    expect(() => after(posts, moving('swap', 'c', 'a'))).toThrow(
      refusal(409, 'dueSoon'),
    );
    expect(orderOf(after(posts, moving('swap', 'c', 'b')))).toBe('acb');
  });

  test.each([null, -60, 3])(
    "into a draft's time of %s minutes unschedules only once confirmed",
    minutes => {
      const posts = feedOf(['scheduled', 60], ['draft', minutes]);
      const move = moving('swap', 'a', 'b');
      expect(() => after(posts, move)).toThrow(refusal(409, 'wouldUnschedule'));
      expect(after(posts, {...move, unschedule: ['a']})).toMatchObject([
        {status: 'draft', scheduledAt: posts[1]!.scheduledAt},
        {status: 'draft', scheduledAt: inMinutes(60)},
      ]);
    },
  );

  test('is refused once a time, an order or the posts between are not as seen', () => {
    const move = {...moving('insert', 'a', 'd'), seen: seenTimes(four)};
    const retimed = four.with(0, {...four[0]!, scheduledAt: inMinutes(61)});
    const reordered = after(four, moving('swap', 'b', 'c'));
    const joined = [...four, {...four[1]!, id: 'e', gridOrder: 9}];
    for (const posts of [retimed, reordered, joined, four.toSpliced(1, 1)]) {
      expect(() => after(posts, move)).toThrow(refusal(409, 'feedChanged'));
    }
  });
});

test('any run of moves keeps the slots, leaves locked posts, schedules no draft, and is restored by Undo', () => {
  const minutes = fc.constantFrom(-600, -1, 2, 5, 60, 60, 61, 1440, 2880);
  const post = fc.oneof(
    fc.tuple(fc.constant('draft' as const), fc.option(minutes, {freq: 2})),
    fc.tuple(fc.constant('scheduled' as const), minutes),
    fc.tuple(fc.constantFrom(...postStatusSchema.options), minutes),
  );
  const drop = fc.tuple(fc.constantFrom('swap', 'insert'), fc.nat(), fc.nat());
  let made = 0;

  function check(
    given: [PostStatus, number | null][],
    drops: [MoveKind, number, number][],
  ) {
    const start = feedOf(...given);
    const undos: Move[] = [];
    let posts = start;
    for (const [kind, from, gap] of drops) {
      const moved = posts[from % posts.length]!;
      const target =
        posts[(from + 1 + (gap % (posts.length - 1))) % posts.length]!;
      const move = moving(kind, moved.id, target.id);
      if (moveLock(moved, now) || moveLock(target, now)) {
        expect(() => planMove(posts, move, now)).toThrow(
          expect.objectContaining({status: 409}),
        );
        continue;
      }
      const steps = planMove(posts, move, now);
      const next = after(posts, {
        ...move,
        unschedule: unscheduledBy(steps),
        seen: seenTimes(steps.map(step => step.post)),
      });
      expect(slotsOf(next)).toEqual(slotsOf(start));
      expect(orderOf(next).indexOf(moved.id)).toBe(
        orderOf(posts).indexOf(target.id),
      );
      for (const [index, was] of posts.entries()) {
        const is = next[index]!;
        if (moveLock(was, now)) {
          expect(is).toEqual(was);
        } else if (is.status !== 'draft') {
          expect(was.status).toBe('scheduled');
          expect(isFarEnoughAhead(is.scheduledAt!, now)).toBe(true);
        }
      }
      undos.push(undoOf(move, steps));
      posts = next;
      made += 1;
    }
    expect(undos.reduceRight(after, posts)).toEqual(start);
  }

  fc.assert(
    fc.property(
      fc.array(post, {minLength: 2, maxLength: 12}),
      fc.array(drop, {maxLength: 12}),
      check,
    ),
    {seed: 9, numRuns: 500},
  );
  expect(made).toBeGreaterThan(500);
});

test('drafts take the next free days in grid order, at the same wall time across daylight saving', () => {
  const [first, second] = feedOf(['draft', null], ['draft', null]);
  const slots = slotDrafts([second!, first!], {
    posts: [{status: 'scheduled', scheduledAt: '2027-03-14T12:00:00.000Z'}],
    workspace: {timezone: 'America/New_York', defaultPostingTime: '18:30'},
    now: Date.parse('2027-03-13T12:00:00Z'),
  });
  expect(slots.map(({post, to}) => [post.id, to.scheduledAt])).toEqual([
    ['a', '2027-03-13T23:30:00.000Z'],
    ['b', '2027-03-15T22:30:00.000Z'],
  ]);
});
