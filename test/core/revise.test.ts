import {expect, test} from 'vitest';
import {
  blankDraft,
  fromNow,
  HOUR_MS,
  MINUTE_MS,
  revise,
  reviseForNow,
  type Post,
  type Surroundings,
} from '@ninefold/core';

const connected: Surroundings = {
  account: {network: 'photo', kind: 'business', tokenStatus: 'connected'},
  slides: [
    {
      type: 'photo',
      width: 1,
      height: 1,
      sizeBytes: 1,
      durationSec: null,
      video: null,
    },
  ],
  now: Date.now(),
};
const expired: Surroundings = {
  ...connected,
  account: {...connected.account, tokenStatus: 'expired'},
};
const later = fromNow(HOUR_MS);
const post = (values: Partial<Post> = {}) => ({
  ...blankDraft('account'),
  status: 'scheduled' as const,
  publishMode: 'auto' as const,
  scheduledAt: fromNow(2 * MINUTE_MS),
  ...values,
});

test('a typo can be mended two minutes before the time, but the time cannot be set that near', () => {
  const due = post();
  expect(
    revise(
      due,
      {caption: 'Mended', scheduledAt: due.scheduledAt, status: 'scheduled'},
      connected,
    ).caption,
  ).toBe('Mended');
  expect(() =>
    revise(due, {scheduledAt: fromNow(3 * MINUTE_MS)}, connected),
  ).toThrow('at least 5 minutes');
  expect(() =>
    revise(post({status: 'draft'}), {status: 'scheduled'}, connected),
  ).toThrow('at least 5 minutes');
});

test('the mode is set on scheduling, and a token that dies later does not change it', () => {
  expect(revise(post(), {scheduledAt: later}, expired).publishMode).toBe(
    'auto',
  );
  expect(reviseForNow(post(), expired).publishMode).toBe('auto');
  expect(
    revise(
      post({status: 'draft'}),
      {status: 'scheduled', scheduledAt: later},
      expired,
    ).publishMode,
  ).toBe('notify');
  expect(revise(post(), {byHand: true}, connected).publishMode).toBe('notify');
});

test.each(['failed', 'skipped', 'notified'] as const)(
  'a new time puts a %s post back to scheduled',
  status => {
    expect(
      revise(post({status}), {caption: 'Only words'}, connected).status,
    ).toBe(status);
    expect(revise(post({status}), {scheduledAt: later}, connected).status).toBe(
      'scheduled',
    );
  },
);

test('a draft that gets a time stays a draft, whatever it holds', () => {
  expect(
    revise(
      post({status: 'draft'}),
      {scheduledAt: later, caption: 'a'.repeat(3000)},
      connected,
    ).status,
  ).toBe('draft');
});

test.each([
  {status: 'publishing'},
  {status: 'published'},
  {status: 'failed', errorCode: 'unconfirmed'},
] as const)('neither an edit nor Post now touches %j', values => {
  const conflict = expect.objectContaining({status: 409});
  expect(() => revise(post(values), {scheduledAt: later}, connected)).toThrow(
    conflict,
  );
  expect(() => reviseForNow(post(values), connected)).toThrow(conflict);
});
