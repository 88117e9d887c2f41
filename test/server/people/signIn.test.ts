import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {DAY_MS, fromNow, LIVE_SIGNED_OUT_CODE} from '@ninefold/core';
import {createClient} from '../../../dev/client';
import {forgetExpiredAccess} from '../../../server/src/auth/tasks';
import {
  resetCodes,
  sessions,
  users,
} from '../../../server/src/db/schema/people';
import {listen} from '../../../dev/listen';
import {mailedCode} from '../../support/mailedCode';
import {stackForFile} from '../../support/stackForFile';
import {createTeam, PASSWORD, signUp} from '../../support/team';

const stack = stackForFile();
const visitor = () => createClient(stack.url);
const signIn = (email: string, password = PASSWORD) =>
  visitor().call('signIn', {email, password});
const askForCode = (email: string) =>
  visitor().call('requestPasswordReset', {email});
const reset = (email: string, code: string) =>
  visitor().call('resetPassword', {email, code, password: 'a new password'});

test('an address and a password match however the keyboard wrote them', async () => {
  const {user} = await visitor().call('signUp', {
    email: ' Barista@Ninefold.test ',
    password: 'caf\u00e9 au lait',
  });
  expect(user).toMatchObject({
    email: 'barista@ninefold.test',
    displayName: 'barista',
  });
  expect(
    (await signIn('BARISTA@ninefold.test\n', 'cafe\u0301 au lait')).user,
  ).toEqual(user);
  await expect(
    visitor().call('signUp', {email: user.email, password: PASSWORD}),
  ).rejects.toMatchObject({status: 409, code: 'emailTaken'});
});

test('sign-up names each bad field', async () => {
  await expect(
    visitor().call('signUp', {
      email: 'nobody',
      password: '1234567',
      displayName: 'x'.repeat(61),
    }),
  ).rejects.toMatchObject({
    status: 400,
    details: {
      fields: {
        email: 'Enter a valid e-mail address',
        password: 'Use at least 8 characters',
        displayName: 'Use at most 60 characters',
      },
    },
  });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const {user} = await signUp(stack);
  const refusal = {
    status: 401,
    code: 'wrongCredentials',
    message: 'Wrong e-mail or password',
  };
  await expect(signIn(user.email, 'not the password')).rejects.toMatchObject(
    refusal,
  );
  await expect(signIn('unknown@ninefold.test')).rejects.toMatchObject(refusal);
});

test('no password, token or code is stored readable', async () => {
  const {token, user} = await signUp(stack);
  await askForCode(user.email);
  const code = await mailedCode(stack, user.email);
  const stored = JSON.stringify(
    await Promise.all(
      [users, sessions, resetCodes].map(table =>
        stack.services.db.select().from(table),
      ),
    ),
  );
  expect(stored).toContain('$argon2id$');
  expect(
    [PASSWORD, token, code].filter(secret => stored.includes(secret)),
  ).toEqual([]);
});

test('signing out ends that session and no other', async () => {
  const phone = await signUp(stack);
  const computer = createClient(
    stack.url,
    (await signIn(phone.user.email)).token,
  );
  await phone.call('signOut', {});
  await expect(phone.call('getMe', {})).rejects.toMatchObject({status: 401});
  expect(await computer.call('getMe', {})).toEqual(phone.user);
});

test('a session lasts while it is used, and an idle one expires and is cleared away', async () => {
  const {db} = stack.services;
  const person = await signUp(stack);
  const isTheirs = eq(sessions.userId, person.user.id);
  await db
    .update(sessions)
    .set({expiresAt: fromNow(DAY_MS)})
    .where(isTheirs);
  await person.call('getMe', {});
  await forgetExpiredAccess(stack.services);
  const [renewed] = await db.select().from(sessions).where(isTheirs);
  expect(renewed!.expiresAt > fromNow(89 * DAY_MS)).toBe(true);

  await db
    .update(sessions)
    .set({expiresAt: fromNow(-1000)})
    .where(isTheirs);
  await expect(person.call('getMe', {})).rejects.toMatchObject({status: 401});
  await forgetExpiredAccess(stack.services);
  expect(await db.$count(sessions, isTheirs)).toBe(0);
});

test('a mailed code sets a new password once, and ends every other session', async () => {
  const person = await signUp(stack);
  const {email} = person.user;
  const live = await listen(stack, person.token);
  await askForCode(email.toUpperCase());
  const code = await mailedCode(stack, email);

  const {token} = await reset(
    email,
    ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase(),
  );
  expect(await createClient(stack.url, token).call('getMe', {})).toEqual(
    person.user,
  );
  expect(await live.closed).toBe(LIVE_SIGNED_OUT_CODE);
  await expect(person.call('getMe', {})).rejects.toMatchObject({status: 401});
  await expect(signIn(email)).rejects.toMatchObject({status: 401});
  await signIn(email, 'a new password');
  await expect(reset(email, code)).rejects.toMatchObject({code: 'wrongCode'});
});

test('asking again leaves the first code good, and using one spends both', async () => {
  const {email} = (await signUp(stack)).user;
  await askForCode(email);
  const first = await mailedCode(stack, email);
  await askForCode(email);
  const second = await mailedCode(stack, email, 1);
  await reset(email, first);
  await expect(reset(email, second)).rejects.toMatchObject({code: 'wrongCode'});
});

test('a reset code is for one address, expires, and shows nobody who has an account', async () => {
  const [{user}, other] = await Promise.all([signUp(stack), signUp(stack)]);
  await askForCode('unknown@ninefold.test');
  await askForCode(user.email);
  const code = await mailedCode(stack, user.email);
  expect(stack.mail.received('unknown@ninefold.test')).toEqual([]);

  const refusal = {status: 400, code: 'wrongCode'};
  await expect(reset(other.user.email, code)).rejects.toMatchObject(refusal);
  await expect(reset('unknown@ninefold.test', code)).rejects.toMatchObject(
    refusal,
  );
  await stack.services.db
    .update(resetCodes)
    .set({expiresAt: fromNow(-1000)})
    .where(eq(resetCodes.userId, user.id));
  await expect(reset(user.email, code)).rejects.toMatchObject(refusal);
});

test('a new display name reaches the team', async () => {
  const team = await createTeam(stack);
  const {workspaceId} = team;
  const member = await team.addMember();
  const live = await listen(stack, team.owner.token);
  await member.call('changeMe', {displayName: '  Night\nshift '});
  const {items} = await team.owner.call('listMembers', {workspaceId});
  expect(items.map(({displayName}) => displayName)).toEqual([
    'Owner',
    'Night shift',
  ]);
  await expect
    .poll(() => live.events)
    .toContainEqual({type: 'changed', workspaceId, subject: 'members'});
  await expect(
    member.call('changeMe', {displayName: ' '}),
  ).rejects.toMatchObject({status: 400});
});

test('deleting an account needs the password, and leaves its posts with the team', async () => {
  const team = await createTeam(stack);
  const {owner, workspaceId} = team;
  const member = await team.addMember();
  const {id: accountId} = await team.addPersonal();
  await owner.call('setApprovers', {accountId, approverIds: [member.user.id]});
  const post = await member.call('createPost', {
    workspaceId,
    accountId,
    caption: 'Mine',
    status: 'draft',
  });

  await expect(
    member.call('deleteMe', {password: 'wrong'}),
  ).rejects.toMatchObject({code: 'wrongPassword'});
  await member.call('deleteMe', {password: PASSWORD}, 'key');
  await expect(signIn(member.user.email)).rejects.toMatchObject({status: 401});
  expect((await team.read(post)).caption).toBe('Mine');
  expect((await owner.call('listAccounts', {workspaceId})).items).toMatchObject(
    [{approverIds: []}],
  );
});

test('an Owner parts with each workspace before deleting their account', async () => {
  const {owner, workspaceId} = await createTeam(stack);
  await expect(
    owner.call('deleteMe', {password: PASSWORD}),
  ).rejects.toMatchObject({
    status: 409,
    message: expect.stringContaining('Harbor Coffee'),
  });
  await owner.call('deleteWorkspace', {workspaceId});
  await owner.call('deleteMe', {password: PASSWORD});
  await expect(owner.call('getMe', {})).rejects.toMatchObject({status: 401});
});
