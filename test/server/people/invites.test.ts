import {eq, sql} from 'drizzle-orm';
import {expect, test, vi} from 'vitest';
import {DAY_MS, fromNow} from '@ninefold/core';
import {createClient} from '../../../dev/client';
import {invites} from '../../../server/src/db/schema/people';
import {forgetOldInvites} from '../../../server/src/workspaces/tasks';
import {mailedCode} from '../../support/mailedCode';
import {stackForFile} from '../../support/stackForFile';
import {createTeam, signUp} from '../../support/team';

const stack = stackForFile();
const wrongCode = {status: 404, code: 'wrongCode'};

async function inviteGuest() {
  const [team, guest] = await Promise.all([
    createTeam(stack),
    signUp(stack, 'Guest'),
  ]);
  const {owner, workspaceId} = team;
  const {email} = guest.user;
  const invite = await owner.call('sendInvite', {
    workspaceId,
    email: ` ${email.toUpperCase()}`,
  });
  const open = async () =>
    (await owner.call('listInvites', {workspaceId})).items;
  return {
    ...team,
    guest,
    email,
    invite,
    open,
    code: await mailedCode(stack, email),
  };
}

test('the invited person sees the name while signed out, and joins as a Member', async () => {
  const {guest, email, code, invite, open, workspace, workspaceId} =
    await inviteGuest();
  expect(code).not.toMatch(/[01BILOSZ]/);
  expect((Date.parse(invite.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(7);
  expect(await open()).toEqual([invite]);
  expect(await createClient(stack.url).call('previewInvite', {code})).toEqual({
    workspaceName: 'Harbor Coffee',
    email,
  });

  const typed = ` ${code.slice(0, 4)}-${code.slice(4)}\n`.toLowerCase();
  expect(await guest.call('acceptInvite', {code: typed})).toEqual(workspace);
  expect((await guest.call('listMembers', {workspaceId})).items).toMatchObject([
    {role: 'owner'},
    {email, role: 'member'},
  ]);
  expect(await open()).toEqual([]);
});

test('a code works once, though a repeat after a lost reply gets the first answer', async () => {
  const {owner, guest, code, email, workspace, workspaceId} =
    await inviteGuest();
  await guest.call('acceptInvite', {code}, 'key');
  expect(await guest.call('acceptInvite', {code}, 'key')).toEqual(workspace);
  await expect(
    owner.call('sendInvite', {workspaceId, email}),
  ).rejects.toMatchObject({status: 409, code: 'alreadyMember'});

  await owner.call('removeMember', {workspaceId, userId: guest.user.id});
  await expect(guest.call('acceptInvite', {code})).rejects.toMatchObject(
    wrongCode,
  );
  await owner.call('sendInvite', {workspaceId, email});
  await guest.call('acceptInvite', {code: await mailedCode(stack, email, 1)});
});

test('another address cannot use the code, and does not spend it', async () => {
  const {guest, code} = await inviteGuest();
  const stranger = await signUp(stack, 'Stranger');
  await expect(stranger.call('acceptInvite', {code})).rejects.toMatchObject({
    status: 403,
    code: 'wrongAddress',
  });
  await guest.call('acceptInvite', {code});
});

test('resending replaces the code', async () => {
  const {owner, guest, code, email, open, workspaceId} = await inviteGuest();
  await owner.call('sendInvite', {workspaceId, email});
  expect(await open()).toHaveLength(1);
  await expect(guest.call('acceptInvite', {code})).rejects.toMatchObject(
    wrongCode,
  );
  await guest.call('acceptInvite', {code: await mailedCode(stack, email, 1)});
});

test('only its own workspace can revoke an invite', async () => {
  const {owner, guest, code, invite, workspaceId} = await inviteGuest();
  const other = await createTeam(stack);
  await expect(
    other.owner.call('revokeInvite', {
      workspaceId: other.workspaceId,
      inviteId: invite.id,
    }),
  ).rejects.toMatchObject({status: 404});
  await owner.call('revokeInvite', {workspaceId, inviteId: invite.id});
  await expect(guest.call('acceptInvite', {code})).rejects.toMatchObject(
    wrongCode,
  );
});

test('an expired invite is refused, stays listed for a month, and then goes', async () => {
  const {guest, code, invite, open} = await inviteGuest();
  async function expireDaysAgo(days: number) {
    await stack.services.db
      .update(invites)
      .set({expiresAt: fromNow(-days * DAY_MS)})
      .where(eq(invites.id, invite.id));
    await forgetOldInvites(stack.services);
  }
  await expireDaysAgo(1);
  await expect(guest.call('acceptInvite', {code})).rejects.toMatchObject(
    wrongCode,
  );
  expect(await open()).toHaveLength(1);
  await expireDaysAgo(31);
  expect(await open()).toEqual([]);
});

test('while the mail goes out, neither its job nor the invite holds the code', async () => {
  const {db, mailer} = stack.services;
  const {send} = mailer;
  let stored = '';
  const spy = vi.spyOn(mailer, 'send').mockImplementation(async mail => {
    const jobs = await db.execute(
      sql`select payload from graphile_worker._private_jobs`,
    );
    stored = JSON.stringify([jobs.rows, await db.select().from(invites)]);
    await send(mail);
  });
  const {code, invite} = await inviteGuest();
  spy.mockRestore();
  expect(stored).toContain(`"payload":{"id":"${invite.id}"`);
  expect(stored).not.toContain(code);
});

test('names stay text in the mail and its headers', async () => {
  const {owner, workspaceId} = await createTeam(stack);
  await owner.call('changeWorkspace', {
    workspaceId,
    name: '<b>Café</b>\r\nBcc: other@ninefold.test',
  });
  await owner.call('sendInvite', {workspaceId, email: 'reader@ninefold.test'});
  const code = await mailedCode(stack, 'reader@ninefold.test');
  expect(stack.mail.received('reader@ninefold.test')).toMatchObject([
    {
      subject: 'Join <b>Café</b> Bcc: other@ninefold.test on Ninefold',
      text: expect.stringContaining(`${stack.url}/app/invite?code=${code}`),
    },
  ]);
  expect(stack.mail.received('other@ninefold.test')).toEqual([]);
});
