import {describe, expect, test} from 'vitest';
import {
  excerptOf,
  handActions,
  handPostingDefaults,
  pathFor,
  postLinkInput,
  type HandScene,
  type Post,
} from '@ninefold/core';

const DUE = '2027-01-11T10:00:00.000Z';
const LATER = '2027-01-12T10:00:00.000Z';

function scene(post: Partial<Post>, now = '2027-01-11T10:30:00Z'): HandScene {
  return {
    post: {
      ...handPostingDefaults,
      status: 'notified',
      publishMode: 'notify',
      scheduledAt: DUE,
      errorCode: null,
      ...post,
    } as Post,
    account: {approverIds: ['me']},
    member: {userId: 'me', role: 'member'},
    now: Date.parse(now),
  };
}

describe('a write that waited for a connection', () => {
  const moment = {seenDueAt: DUE, doneAt: '2027-01-11T10:05:00.000Z'};

  test('records when the person did it, but never a time still to come', () => {
    expect(handActions.markPosted(scene({}), moment).handledAt).toBe(
      moment.doneAt,
    );
    expect(handActions.skipPost(scene({}), {doneAt: LATER}).handledAt).toBe(
      '2027-01-11T10:30:00.000Z',
    );
    expect(
      handActions.snoozePost(scene({}), {...moment, minutes: 60}).snoozedUntil,
    ).toBe('2027-01-11T11:05:00.000Z');
  });

  test.each<Partial<Post>>([
    {status: 'scheduled', scheduledAt: LATER},
    {status: 'scheduled', scheduledAt: LATER, publishMode: 'auto'},
    {status: 'skipped'},
    {status: 'draft', scheduledAt: null},
  ])(
    'marks as posted a post that has become %o, so that it does not go out twice',
    post => {
      expect(handActions.markPosted(scene(post), moment).status).toBe(
        'published',
      );
      expect(() => handActions.markPosted(scene(post), {})).toThrow(
        /not waiting|already skipped/,
      );
    },
  );

  test.each<Partial<Post>>([
    {status: 'publishing'},
    {status: 'published', handledBy: 'other'},
    {status: 'failed', errorCode: 'unconfirmed'},
  ])('leaves alone a post that is %o', post => {
    expect(() => handActions.markPosted(scene(post), moment)).toThrow(
      /not waiting|already posted/,
    );
  });

  test('does not skip a post that has been given another time', () => {
    expect(() =>
      handActions.skipPost(scene({scheduledAt: LATER}, LATER), moment),
    ).toThrow('moved');
  });

  test("does not undo a teammate's work", () => {
    const posted = scene({status: 'published', handledBy: 'other'});
    expect(() => handActions.reopenPost(posted, {})).toThrow(
      'Only the person who',
    );
  });

  test('leaves a draft when it undoes the marking of a moved post', () => {
    const posted = scene({
      status: 'published',
      handledBy: 'me',
      scheduledAt: LATER,
    });
    expect(handActions.reopenPost(posted, {}).status).toBe('draft');
  });
});

test("a phone's clock may be up to a minute fast", () => {
  const at = (now: string) => scene({status: 'scheduled'}, now);
  expect(handActions.claimPost(at('2027-01-11T09:59:10Z'), {}).status).toBe(
    'notified',
  );
  expect(() => handActions.claimPost(at('2027-01-11T09:58:00Z'), {})).toThrow(
    'not waiting',
  );
});

test.each([
  [
    ' https://www.instagram.com/p/C1-x_Y/?igsh=abc ',
    'https://www.instagram.com/p/C1-x_Y/',
  ],
  ['Instagram.com/reel/C1x', 'https://instagram.com/reel/C1x'],
  [
    'Have a look: http://x.com/harbor/status/12.',
    'https://x.com/harbor/status/12',
  ],
  ['  ', undefined],
])('the link %j is kept as %j', (typed, kept) => {
  expect(postLinkInput.parse(typed)).toBe(kept);
});

test.each([
  'done',
  'https://instagram.com.example.test/p/1',
  'https://example.test/x.com/1',
  'ftp://x.com/1',
])('%j is not a link to a post', typed => {
  expect(postLinkInput.safeParse(typed).error?.issues[0]?.message).toMatch(
    'Copy link',
  );
});

test('an excerpt is one line, and never ends inside a character', () => {
  expect(excerptOf(' One\n\ntwo ')).toBe('One two');
  expect(excerptOf('😀'.repeat(10), 4)).toBe('😀😀😀…');
});

test.each([
  [{kind: 'reminder', postId: 'p'}, 'manual/p'],
  [{postId: 'p'}, 'manual/p'],
  [{kind: 'publishing', postId: 'p'}, 'editor?postId=p'],
  [{kind: 'account', accountId: 'a'}, 'connect?accountId=a'],
  [{}, 'calendar'],
])('a tap on %o opens %s', (data, path) => {
  expect(pathFor(data)).toBe(path);
});
