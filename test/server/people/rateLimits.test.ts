import {like} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {
  endpoints,
  toWire,
  type EndpointName,
  type InputOf,
} from '@ninefold/core';
import {freePort} from '../../../dev/freePort';
import {rateLimits} from '../../../server/src/db/schema/people';
import {startServer} from '../../../server/src/startServer';
import {mailedCode} from '../../support/mailedCode';
import {stackForFile} from '../../support/stackForFile';
import {createTeam, PASSWORD, signUp} from '../../support/team';

const stack = stackForFile({env: {TRUST_PROXY: '1'}});

/** Calls the test's server as its proxy would for a visitor. */
function from(forwardedFor: string, url = stack.url) {
  return <Name extends EndpointName>(
    name: Name,
    input: InputOf<Name>,
    token?: string,
  ) => {
    const {path, headers, ...request} = toWire(endpoints[name], input, {token});
    return fetch(url + path, {
      ...request,
      headers: {...headers, 'X-Forwarded-For': forwardedFor},
    });
  };
}

async function tally(times: number, send: (nth: number) => Promise<Response>) {
  const counts: Record<number, number> = {};
  for (const {status} of await Promise.all(
    Array.from({length: times}, (_, nth) => send(nth)),
  )) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

async function newLogins() {
  const {email} = (await signUp(stack)).user;
  return {
    right: {email, password: PASSWORD},
    wrong: {email, password: 'wrong'},
  };
}

test('ten wrong passwords stop that source for a while, and not the person elsewhere', async () => {
  const {right, wrong} = await newLogins();
  const stranger = from('192.0.2.1');
  expect(await tally(14, () => stranger('signIn', wrong))).toEqual({
    401: 10,
    429: 4,
  });

  const refused = await stranger('signIn', right);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(800);
  expect(await refused.json()).toEqual({
    error: {
      code: 'tooOften',
      message: 'Too many tries. Try again in 15 minutes',
    },
  });

  expect(await tally(200, () => stranger('signIn', wrong))).toEqual({429: 200});
  expect((await from('192.0.2.2')('signIn', right)).status).toBe(200);

  await stack.services.db.update(rateLimits).set({expire: Date.now() - 1});
  expect((await stranger('signIn', right)).status).toBe(200);
});

test('right passwords are not counted', async () => {
  const {right} = await newLogins();
  expect(await tally(12, () => from('192.0.2.3')('signIn', right))).toEqual({
    200: 12,
  });
});

test.each([
  [
    'what a visitor adds before the proxy’s own entry',
    (nth: number) => `198.51.100.${nth}, 192.0.2.4`,
  ],
  [
    'another address in one IPv6 block',
    (nth: number) => `2001:db8:0:${nth}::1`,
  ],
])('%s is no new source', async (_, address) => {
  const {wrong} = await newLogins();
  expect(await tally(11, nth => from(address(nth))('signIn', wrong))).toEqual({
    401: 10,
    429: 1,
  });
});

test('copies of the server share counts, and one without a proxy ignores the header', async () => {
  const PORT = await freePort();
  const copy = await startServer({
    ...stack.services.settings,
    PORT,
    TRUST_PROXY: 0,
  });
  onTestFinished(copy.close);
  const {wrong} = await newLogins();
  expect(await tally(6, () => from('127.0.0.1')('signIn', wrong))).toEqual({
    401: 6,
  });
  expect(
    await tally(6, nth =>
      from(`198.51.100.${nth}`, `http://127.0.0.1:${PORT}`)('signIn', wrong),
    ),
  ).toEqual({401: 4, 429: 2});
});

test('one source may sign up a thousand people in an hour', async () => {
  const join = (nth: number) =>
    from('192.0.2.5')('signUp', {
      email: `member${nth}@ninefold.test`,
      password: PASSWORD,
    });
  await join(999);
  await stack.services.db
    .update(rateLimits)
    .set({points: 999})
    .where(like(rateLimits.key, 'signUp.%'));
  expect(await tally(2, join)).toEqual({201: 1, 429: 1});
  await stack.services.db.delete(rateLimits);
});

test('reset mail and guesses are limited, and the owner of the address still gets in', async () => {
  const {right} = await newLogins();
  const stranger = from('192.0.2.6');
  expect(await tally(6, () => stranger('requestPasswordReset', right))).toEqual(
    {204: 5, 429: 1},
  );
  expect(
    await tally(6, () =>
      stranger('resetPassword', {...right, code: '00000000'}),
    ),
  ).toEqual({400: 5, 429: 1});

  const withCode = {...right, code: await mailedCode(stack, right.email)};
  expect((await stranger('resetPassword', withCode)).status).toBe(429);
  expect((await from('192.0.2.7')('resetPassword', withCode)).status).toBe(200);
});

test('invite mail and guesses at its codes are limited', async () => {
  const {owner, workspaceId} = await createTeam(stack);
  const send = from('192.0.2.8');
  const guess = {code: '00000000'};
  expect(
    await tally(21, () =>
      send(
        'sendInvite',
        {workspaceId, email: 'guest@ninefold.test'},
        owner.token,
      ),
    ),
  ).toEqual({201: 20, 429: 1});
  expect(
    await tally(11, () => send('acceptInvite', guess, owner.token)),
  ).toEqual({404: 10, 429: 1});
  expect(await tally(101, () => send('previewInvite', guess))).toEqual({
    404: 100,
    429: 1,
  });
});
