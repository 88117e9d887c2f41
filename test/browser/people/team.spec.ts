import {randomUUID} from 'node:crypto';
import {fromNow} from '@ninefold/core';
import {signInPage} from '../../../dev/signInPage';
import {mailedCode} from '../../support/mailedCode';
import {PASSWORD, signUp} from '../../support/team';
import {expect, expectAccessible, test} from '../support/fixtures';
import {button, field, heading} from './controls';

test('acceptance 9: Invite', async ({page, stack, team, open, otherDevice}) => {
  const post = await team.addPost(await team.addPersonal(), {
    status: 'draft',
    scheduledAt: fromNow(),
  });
  const guest = await signUp(stack, 'Guest');
  const {email} = guest.user;
  await open('accounts?view=team');
  await button(page, 'Invite by e-mail').click();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send invite').click();
  await expect(page.getByRole('group', {name: email})).toContainText('Expires');
  await expectAccessible(page);

  const theirs = await otherDevice();
  await signInPage(theirs, stack.url, guest, null);
  await theirs.goto(`${stack.url}/app/`);
  await expect(heading(theirs, 'Create workspace')).toBeVisible();
  await button(theirs, 'I have an invite code').click();
  await field(theirs, 'Invite code').fill(
    (await mailedCode(stack, email)).toLowerCase(),
  );
  await button(theirs, 'Continue').click();
  await expect(theirs.getByText('Harbor Coffee')).toBeVisible();
  await button(theirs, 'Join workspace').click();
  await expect(theirs.getByTestId(`post-${post.id}`)).toBeVisible();

  await theirs.getByRole('tab', {name: 'Accounts'}).click();
  await theirs.getByRole('radio', {name: 'Team'}).click();
  await expect(theirs.getByTestId(`member-${email}`)).toContainText('Member');
  const editControls = /Invite by e-mail|Remove|No approvers/;
  await expect(button(theirs, editControls)).toHaveCount(0);
  await expect(button(page, editControls)).toHaveCount(3);
  await expect(page.getByRole('group', {name: email})).toHaveCount(0);
});

test('an invite opened while signed out carries on through sign-up and a reload to the shared Calendar', async ({
  page,
  stack,
  team,
}) => {
  const email = `${randomUUID()}@ninefold.test`;
  await team.owner.call('sendInvite', {workspaceId: team.workspaceId, email});
  await mailedCode(stack, email);
  await page.goto(stack.mail.received(email)[0]!.text.match(/http\S+/)![0]);
  await expect(page.getByText('Harbor Coffee')).toBeVisible();

  await button(page, 'Sign up to join').click();
  await page.waitForURL(/sign-up/);
  await page.reload();
  await expect(field(page, 'E-mail')).toHaveValue(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign up').click();
  await expect(page.getByText('No posts scheduled')).toBeVisible();
  await expect(page.getByText('Harbor Coffee')).toBeVisible();
});

test('Back after joining by invite keeps the address of Calendar', async ({
  page,
  stack,
  team,
}) => {
  const {email} = (await signUp(stack, 'Guest')).user;
  await team.owner.call('sendInvite', {workspaceId: team.workspaceId, email});
  await page.goto(`invite?code=${await mailedCode(stack, email)}`);
  await button(page, 'Sign in to join').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await page.waitForURL(/calendar/);
  await page.goBack();
  await expect(page).toHaveURL(/calendar$/);
  await expect(page.getByText('No posts scheduled')).toBeVisible();
});

test('an invite opened under another address carries on through signing in again', async ({
  page,
  stack,
  team,
}) => {
  const {email} = (await signUp(stack, 'Guest')).user;
  await team.owner.call('sendInvite', {workspaceId: team.workspaceId, email});
  await signInPage(page, stack.url, team.owner, null);
  await page.goto(`invite?code=${await mailedCode(stack, email)}`);
  await expect(page.getByText('Sign out to join')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Sign in to join').click();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByText('No posts scheduled')).toBeVisible();
});

test('an invite link stays open while a signed-in device loads its workspaces', async ({
  page,
  stack,
  team,
}) => {
  const guest = await signUp(stack, 'Guest');
  const {email} = guest.user;
  const own = await guest.call('createWorkspace', {
    name: 'Tide Bakery',
    timezone: 'Asia/Tokyo',
  });
  await team.owner.call('sendInvite', {workspaceId: team.workspaceId, email});
  await signInPage(page, stack.url, guest, own.id);
  await page.goto(`invite?code=${await mailedCode(stack, email)}`);
  await expect(page.getByText('Tide Bakery')).toBeAttached();
  await button(page, 'Join workspace').click();
  await expect(page.getByText('No posts scheduled')).toBeVisible();
  await expect(page.getByText('Harbor Coffee')).toBeVisible();
  await expect(page).toHaveURL(/calendar/);
});

test('the Owner resends and revokes an invite, and its link then says so', async ({
  page,
  stack,
  team,
  open,
}) => {
  const email = `${randomUUID()}@ninefold.test`;
  await team.owner.call('sendInvite', {workspaceId: team.workspaceId, email});
  await mailedCode(stack, email);
  await open('accounts?view=team');
  await button(page, 'Resend').click();
  const code = await mailedCode(stack, email, 1);
  await button(page, 'Revoke').click();
  await expect(page.getByRole('group', {name: email})).toHaveCount(0);
  await page.goto(`invite?code=${code}`);
  await expect(page.getByRole('alert')).toContainText(
    'That code is wrong, used or expired',
  );
});

test('a member who is removed while signed in leaves the workspace at once', async ({
  page,
  team,
  open,
  otherDevice,
}) => {
  const member = await team.addMember();
  const account = await team.addPersonal();
  await team.owner.call('setApprovers', {
    accountId: account.id,
    approverIds: [member.user.id],
  });
  const theirs = await otherDevice();
  await open('calendar', member, theirs);
  await expect(theirs.getByText('No posts scheduled')).toBeVisible();

  await open('accounts?view=team');
  await button(page, 'Remove Member').click();
  await expect(page.getByText('This leaves no approver')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(page.getByText('No approvers')).toBeVisible();
  await expect(heading(theirs, 'Create workspace')).toBeVisible();
  await expect(
    theirs.getByRole('status').filter({hasText: 'You no longer have access'}),
  ).toBeVisible();
});
