import {eq, sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {DAY_MS, fromNow, HOUR_MS, type Post} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import {expireAccount} from '../../../server/src/accounts/expireAccount';
import {findAccount} from '../../../server/src/accounts/findAccounts';
import {
  checkAccount,
  checkAccounts,
} from '../../../server/src/accounts/tokens/dailyCheck';
import {
  credentialsOf,
  tokenColumns,
} from '../../../server/src/accounts/tokens/tokenColumns';
import {withAccess} from '../../../server/src/accounts/withAccess';
import {accounts} from '../../../server/src/db/schema/accounts';
import {stackForFile} from '../../support/stackForFile';
import {createTeam, type Person, type Team} from '../../support/team';
import {faultOf, valueOf} from '../networks/support';
import {accountsOf, connect, ticketFor} from './support';

const stack = stackForFile({
  instagram: {login: 'instagram'},
  worker: {jobPollMs: 50, sweepMs: 100},
});

const rowOf = async ({id}: {id: string}) =>
  (await findAccount(stack.services.db, id))!;
const mailTo = ({user}: Person, subject: string) =>
  stack.mail
    .received(user.email)
    .filter(mail => mail.subject.startsWith(subject));
const readAll = (team: Team, posts: Post[]) =>
  Promise.all(posts.map(team.read));

/** Makes an account's tokens older, both here and at the network. */
async function letTimePass(account: {id: string}, ms: number) {
  const {db, settings} = stack.services;
  const row = await rowOf(account);
  const stored = valueOf(credentialsOf(settings, row));
  const aged = {
    ...stored,
    expiresAt: new Date(stored.expiresAt!.getTime() - ms),
  };
  await db
    .update(accounts)
    .set(tokenColumns(settings, aged))
    .where(eq(accounts.id, row.id));
  (row.network === 'photo' ? stack.instagram : stack.x).ageTokens(
    row.handle,
    ms,
  );
}

/** Waits for the jobs that are due, so that a count of pushes or mails is final. */
async function jobsDone() {
  const due = sql`select 1 from graphile_worker.jobs where run_at <= now()`;
  await expect
    .poll(async () => (await stack.services.db.execute(due)).rowCount)
    .toBe(0);
}

async function teamWithApprover(handle: string) {
  const team = await createTeam(stack);
  const account = await connect(team, 'photo', handle);
  const [approver, member] = [
    await team.addMember('Approver'),
    await team.addMember(),
  ];
  await team.owner.call('setApprovers', {
    accountId: account.id,
    approverIds: [approver.user.id, team.owner.user.id],
  });
  const people = [team.owner, approver, member];
  await Promise.all(
    people.map(person =>
      person.call('registerDevice', {
        pushToken: person.user.id,
        platform: 'ios',
      }),
    ),
  );
  const told = (title: string) =>
    people.map(person => ({
      mails: mailTo(person, title).length,
      pushes: stack.push.received(person.user.id).length,
    }));
  return {team, account, approver, told};
}

const ownerAndApproverOnce = [
  {mails: 1, pushes: 1},
  {mails: 1, pushes: 1},
  {mails: 0, pushes: 0},
];

describe('Instagram Login', () => {
  test.each([false, true])(
    'stores a long-lived token, so a post due in 25 hours publishes (wrapped replies: %s)',
    async wrapReplies => {
      stack.instagram.configure({wrapReplies});
      const team = await createTeam(stack);
      const account = await connect(team, 'photo', `wrapped_${wrapReplies}`);
      const post = await team.addPost(account, {
        scheduledAt: fromNow(25 * HOUR_MS),
      });
      await letTimePass(account, 25 * HOUR_MS);
      await bringForward(stack.services, [post]);
      await expect
        .poll(() => team.read(post))
        .toMatchObject({status: 'published'});
    },
  );

  test('the daily check renews a token early, and nobody is bothered', async () => {
    const team = await createTeam(stack);
    const account = await connect(team, 'photo', 'renewed');
    await checkAccount.run(stack.services, {accountId: account.id});
    expect(stack.instagram.calls('refresh', 'renewed')).toEqual([]);

    await letTimePass(account, 55 * DAY_MS);
    await checkAccounts.run(stack.services);
    await expect
      .poll(async () => Date.parse((await rowOf(account)).tokenExpiresAt!))
      .toBeGreaterThan(Date.now() + 59 * DAY_MS);
    await jobsDone();
    expect(stack.mail.received(team.owner.user.email)).toEqual([]);
  });

  test('a renewal refused a week ahead warns the Owner and approvers then, once', async () => {
    const {team, account, told} = await teamWithApprover('unrenewable');
    stack.instagram.failNext({
      call: 'refresh',
      error: 'permissionDenied',
      externalId: account.externalId,
      times: 3,
    });
    for (const [days, warnings] of [
      [52, 0],
      [1, 1],
      [0, 1],
    ] as const) {
      await letTimePass(account, days * DAY_MS);
      await checkAccount.run(stack.services, {accountId: account.id});
      await jobsDone();
      expect(mailTo(team.owner, 'Account expires soon')).toHaveLength(warnings);
    }
    expect(told('Account expires soon')).toEqual(ownerAndApproverOnce);
    expect(await accountsOf(team)).toMatchObject([{tokenStatus: 'connected'}]);
  });
});

describe('a dead token', () => {
  test('fails three due posts with one push a device', async () => {
    const {team, account, told} = await teamWithApprover('dead');
    const posts = await Promise.all([1, 2, 3].map(() => team.addPost(account)));
    await jobsDone();
    stack.instagram.expireToken('dead');
    await bringForward(stack.services, posts);

    await expect
      .poll(() => readAll(team, posts))
      .toMatchObject(
        posts.map(() => ({
          status: 'failed',
          errorMessage: 'Account needs reconnecting',
        })),
      );
    await jobsDone();
    expect(await accountsOf(team)).toMatchObject([{tokenStatus: 'expired'}]);
    expect(told('Account needs reconnecting')).toEqual(ownerAndApproverOnce);
  });

  test('is found by the daily check; Reconnect returns to Auto only what the expiry made Notify', async () => {
    const {team, account, approver} = await teamWithApprover('revoked');
    const before = await team.addPost(account);
    const rowBefore = await rowOf(account);
    stack.instagram.expireToken('revoked');
    await checkAccount.run(stack.services, {accountId: account.id});
    const posts = [
      before,
      await team.addPost(account),
      await team.addPost(account, {byHand: true}),
    ];
    const modes = async () =>
      (await readAll(team, posts)).map(post => post.publishMode);
    expect(await modes()).toEqual(['auto', 'notify', 'notify']);

    const ticket = await ticketFor(
      approver,
      {workspaceId: team.workspaceId, network: 'photo', accountId: account.id},
      'revoked',
    );
    await approver.call('completeConnection', {ticket});
    expect(await modes()).toEqual(['auto', 'auto', 'notify']);

    // As a worker would, that met the old token's refusal a moment ago.
    await expireAccount(stack.services.db, rowBefore);
    expect(await accountsOf(team)).toMatchObject([
      {id: account.id, tokenStatus: 'connected'},
    ]);
  });

  test('met while preparing is forgotten on Reconnect, and the post is prepared in time', async () => {
    const team = await createTeam(stack);
    const account = await connect(team, 'photo', 'in_time');
    stack.instagram.expireToken('in_time');
    const post = await team.addPost(account, {
      scheduledAt: fromNow(HOUR_MS / 10),
    });
    await expect
      .poll(() => team.read(post))
      .toMatchObject({
        status: 'scheduled',
        errorMessage: 'Account needs reconnecting',
      });

    await connect(team, 'photo', 'in_time');
    expect(await team.read(post)).toMatchObject({errorMessage: null});
    await expect
      .poll(() => stack.instagram.calls('create', 'in_time'))
      .toHaveLength(1);
  });

  test('sealed under another SECRET_KEY asks for Reconnect', async () => {
    const account = await rowOf(
      await connect(await createTeam(stack), 'photo', 'rekeyed'),
    );
    const services = {
      ...stack.services,
      settings: {...stack.services.settings, SECRET_KEY: 'another key'},
    };
    expect(
      faultOf(
        await withAccess(services, account, services.networks.photo.profile),
      ).action,
    ).toBe('reconnect');
  });
});

describe("X's single-use refresh token", () => {
  const readProfile = async (account: {id: string}) =>
    withAccess(
      stack.services,
      await rowOf(account),
      stack.services.networks.shorttext.profile,
    );

  test('is used once for five posts that fall due together', async () => {
    const team = await createTeam(stack);
    const account = await connect(team, 'shorttext', 'five');
    const posts = await Promise.all(
      [1, 2, 3, 4, 5].map(() => team.addPost(account, {mediaIds: []})),
    );
    const refreshes = stack.x.calls('refresh').length;
    await letTimePass(account, 3 * HOUR_MS);
    await bringForward(stack.services, posts);

    await expect
      .poll(() => readAll(team, posts))
      .toMatchObject(posts.map(() => ({status: 'published'})));
    expect(stack.x.published('five')).toHaveLength(5);
    expect(stack.x.calls('refresh')).toHaveLength(refreshes + 1);
    expect(await accountsOf(team)).toMatchObject([{tokenStatus: 'connected'}]);
  });

  test('is used once when many callers meet an early 401, and is kept through a fault at X', async () => {
    const account = await connect(
      await createTeam(stack),
      'shorttext',
      'early',
    );
    stack.x.ageTokens('early', 3 * HOUR_MS);
    stack.x.failNext({call: 'refresh', error: 'unavailable'});
    expect(faultOf(await readProfile(account)).action).toBe('retry');

    const refreshes = stack.x.calls('refresh').length;
    stack.x.failNext({call: 'refresh', delayMs: 200});
    const results = await Promise.all(
      Array.from({length: 20}, () => readProfile(account)),
    );
    expect(results.map(result => valueOf(result).handle)).toEqual(
      Array(20).fill('early'),
    );
    expect(stack.x.calls('refresh')).toHaveLength(refreshes + 1);

    stack.x.expireToken('early');
    expect(faultOf(await readProfile(account)).action).toBe('reconnect');
  });

  test('is not needed while the old access token still works', async () => {
    const account = await connect(
      await createTeam(stack),
      'shorttext',
      'ending',
    );
    const {services, x} = stack;
    x.failNext({call: 'refresh', error: 'unavailable'});
    const result = await withAccess(
      services,
      await rowOf(account),
      services.networks.shorttext.profile,
      3 * HOUR_MS,
    );
    expect(valueOf(result).handle).toBe('ending');
  });

  test('is taken over from a server that died holding the lease', async () => {
    const account = await connect(
      await createTeam(stack),
      'shorttext',
      'orphaned',
    );
    await letTimePass(account, 3 * HOUR_MS);
    await stack.services.db
      .update(accounts)
      .set({renewingUntil: fromNow(300)})
      .where(eq(accounts.id, account.id));
    expect(valueOf(await readProfile(account)).handle).toBe('orphaned');
  });
});
