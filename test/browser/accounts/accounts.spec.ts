import type {Page} from '@playwright/test';
import {DAY_MS} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import {expect, expectAccessible, test} from '../support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name});
const card = (page: Page, name: string) => page.getByRole('group', {name});

async function allowAs(page: Page, network: string, handles: string) {
  await button(page, `Sign in with ${network}`).click();
  await page.getByLabel('Username').fill(handles);
  await button(page, 'Allow').click();
}

test('connects chosen Instagram accounts, and X after a change of mind', async ({
  page,
  open,
}) => {
  await open('accounts');
  await button(page, 'Connect account').click();
  await expect(button(page, 'Sign in with X')).toBeVisible();
  await expectAccessible(page);
  await allowAs(page, 'Instagram', 'harbor.north, harbor.south');
  await page.getByRole('switch', {name: '@harbor.south'}).click();
  await button(page, 'Connect 1 account').click();
  await button(page, 'Done').click();
  await expect(card(page, 'harbor.north on Instagram')).toContainText(
    /Connected.*Business/,
  );
  await expect(page.getByText('@harbor.south')).toBeHidden();

  await button(page, 'Connect account').click();
  await button(page, 'Sign in with X').click();
  await button(page, 'Deny').click();
  await expect(page.getByText('Access was not allowed at X')).toBeVisible();
  await button(page, 'Try again').click();
  await allowAs(page, 'X', 'harbor');
  await button(page, 'Done').click();
  await expect(card(page, 'harbor on X')).toContainText('Short-text');
  await expectAccessible(page);
});

test('adds accounts by handle and by token, with errors beside the field', async ({
  page,
  open,
  stack,
  team,
}) => {
  await team.addMember('Barista');
  await open('accounts');
  await button(page, 'Connect account').click();
  await button(page, 'Add a personal account').click();
  await page.getByLabel('Instagram handle').fill('harbor daily');
  await button(page, 'Add account').click();
  await expect(page.getByRole('alert')).toContainText(
    'Enter a handle such as @yourname',
  );
  await page
    .getByLabel('Instagram handle')
    .fill('https://www.instagram.com/Harbor.Daily/?igsh=abc');
  await page.keyboard.press('Enter');
  await button(page, 'Choose approvers').click();
  await page.getByRole('switch', {name: 'Barista'}).click();
  await button(page, 'Save').click();
  await expect(card(page, 'harbor.daily')).toContainText('Approver: Barista');

  const {accessToken, externalId} = stack.instagram.addAccount({
    handle: 'harbor.pasted',
    expiresInMs: 3 * DAY_MS,
  });
  await button(page, 'Connect account').click();
  await button(page, 'Use an access token').click();
  await page.getByRole('textbox', {name: 'Access token'}).fill(accessToken);
  await page.getByLabel('Instagram account id').fill('123');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Instagram account id')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await page.getByLabel('Instagram account id').fill(externalId);
  await page.keyboard.press('Enter');
  await button(page, 'Done').click();
  await expect(card(page, 'harbor.pasted')).toContainText(
    'Reconnect before then',
  );
});

test('says what a removal takes along, and shows a Member no controls', async ({
  page,
  open,
  team,
  otherDevice,
}) => {
  await team.addPost(await team.addBusiness('harbor.old'));
  const memberPage = await otherDevice();
  await Promise.all([
    open('accounts'),
    open('accounts', await team.addMember(), memberPage),
  ]);
  await expect(card(memberPage, 'harbor.old')).toContainText('No approvers');
  await expect(
    button(memberPage, /Connect account|Remove|approvers/),
  ).toHaveCount(0);

  await button(page, 'Remove harbor.old').click();
  await expect(
    page.getByText('1 scheduled post will not go out'),
  ).toBeVisible();
  await button(page, 'Remove account').click();
  await expect(page.getByText('No accounts yet')).toBeVisible();
  await expect(memberPage.getByText('Ask the Owner to connect')).toBeVisible();
});

test('acceptance 8: Expired token', async ({page, open, stack, team}) => {
  const post = await team.addPost(await team.addBusiness('harbor.roastery'));
  await open(`editor?postId=${post.id}`);
  stack.instagram.expireToken('harbor.roastery');
  await bringForward(stack.services, [post]);
  await expect
    .poll(() => team.read(post))
    .toMatchObject({
      status: 'failed',
      errorMessage: 'Account needs reconnecting',
    });
  await expect(
    page.getByRole('dialog').getByText('Account needs reconnecting').first(),
  ).toBeVisible();

  await page.goto('accounts');
  await expect(card(page, 'harbor.roastery')).toContainText(
    /Expired.*1 post failed/,
  );
  await button(page, 'Reconnect harbor.roastery').click();
  await allowAs(page, 'Instagram', 'someone.else');
  await expect(
    page.getByText('That sign-in is for @someone.else'),
  ).toBeVisible();
  await button(page, 'Try again').click();
  await allowAs(page, 'Instagram', 'harbor.roastery');

  await button(page, 'Reschedule 1 post').click();
  await button(page, 'Done').click();
  await expect(card(page, 'harbor.roastery')).toContainText('Connected');
  await expect
    .poll(() => team.read(post))
    .toMatchObject({status: 'scheduled', publishMode: 'auto'});
  await bringForward(stack.services, [post]);
  await expect
    .poll(() => stack.instagram.published('harbor.roastery'))
    .toMatchObject([{caption: post.caption}]);
});
