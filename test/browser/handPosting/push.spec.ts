import {readFile} from 'node:fs/promises';
import type {Download, Page} from '@playwright/test';
import type {Stack} from '../../../dev/scratchStack';
import {expect, expectAccessible, test} from '../support/fixtures';
import {
  addApprovedAccount,
  button,
  makeDue,
  standInForInstagramSite,
} from './support';

// The gateway stand-in is on another port, which the server's policy rightly forbids.
test.use({
  entry: 'dev',
  bypassCSP: true,
  permissions: ['clipboard-read', 'clipboard-write'],
});

/** Opens the app as a device that the gateway can reach, and gives its push token. */
async function openAsDevice(
  page: Page,
  {push}: Stack,
  open: () => Promise<void>,
) {
  await page.addInitScript(
    url => localStorage.setItem('pushGatewayUrl', url),
    push.url,
  );
  const [registration] = await Promise.all([
    page.waitForResponse('**/devices'),
    open(),
  ]);
  const {pushToken} = await registration.json();
  await expect.poll(push.listening).toContain(pushToken);
  return pushToken as string;
}

test('acceptance 4: Notify post', async ({
  page,
  open,
  otherDevice,
  stack,
  team,
}) => {
  const approver = await team.addMember('Approver');
  const account = await addApprovedAccount(team, [approver]);
  const photos = [
    await team.addPhoto(),
    await team.addPhoto(),
    await team.addPhoto(),
  ];
  const slides = [photos[2]!, photos[0]!, photos[1]!];
  const caption =
    '  Three cups ☕👩‍👩‍👧 <b>& “more”</b>\n\n\n#lisbon @harbor.daily ';
  const post = await team.addPost(account, {
    caption,
    mediaIds: slides.map(({id}) => id),
    note: 'Add the music',
  });
  const token = await openAsDevice(page, stack, () =>
    open('calendar', approver),
  );
  const owners = await otherDevice();
  await open('calendar', team.owner, owners);

  await test.step("the approver's device gets the push, which opens the post", async () => {
    await makeDue(stack, team, [post]);
    await page
      .getByRole('status')
      .filter({hasText: 'Time to post to @harbor.daily'})
      .getByRole('button')
      .click();
    await expect
      .poll(() => stack.push.received(token))
      .toMatchObject([{message: {postId: post.id}}]);
    await expect(page.getByText('Add the music')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('Copy caption copies it exactly, and the Owner sees who is on it', async () => {
    await button(owners, '1 post is waiting for you').click();
    await button(page, 'Copy caption').click();
    await expect(page.getByText('Copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      caption,
    );
    await expect(owners.getByText('Approver is posting this')).toBeVisible();
    await expect(button(owners, 'Open network app')).toBeDisabled();
  });

  await test.step('the slides are saved whole, in order and once', async () => {
    const downloads: Download[] = [];
    page.on('download', download => downloads.push(download));
    await button(page, 'Save media to phone').click();
    await expect(page.getByText('3 of 3 saved, in order')).toBeVisible();
    await button(page, 'Save media to phone').click();
    await expect(page.getByText('Already saved')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect
      .poll(() => downloads.map(download => download.suggestedFilename()))
      .toEqual([
        'harbor.daily-01.jpg',
        'harbor.daily-02.jpg',
        'harbor.daily-03.jpg',
      ]);
    for (const [index, {url}] of slides.entries()) {
      const stored = Buffer.from(await (await fetch(url)).arrayBuffer());
      expect(
        stored.equals(await readFile(await downloads[index]!.path())),
      ).toBe(true);
    }
  });

  await test.step('back from Instagram, the app asks, and the Owner sees the answer', async () => {
    await standInForInstagramSite(page);
    const [site] = await Promise.all([
      page.waitForEvent('popup'),
      button(page, 'Open network app').click(),
    ]);
    await expect(site).toHaveURL('https://www.instagram.com/');
    await site.close();
    // Playwright keeps every page focused, so the trip is told to the page.
    await page.evaluate(() =>
      ['blur', 'focus'].forEach(type => window.dispatchEvent(new Event(type))),
    );
    await page
      .getByRole('textbox', {name: 'Link to the post'})
      .fill('instagram.com/p/Abc/');
    await button(page, 'Mark as posted').click();
    await expect(
      owners.getByText(/Marked as posted by Approver/),
    ).toBeVisible();
    expect(await team.read(post)).toMatchObject({
      status: 'published',
      permalink: 'https://instagram.com/p/Abc/',
    });
  });
});

test('Send a test comes through the gateway, and with the toggle off a post only waits', async ({
  page,
  open,
  stack,
  team,
}) => {
  const post = await team.addPost(await addApprovedAccount(team, [team.owner]));
  const token = await openAsDevice(page, stack, () => open('settings'));
  await expect(
    page.getByText(/^Notifications are (turned off|not allowed yet)/),
  ).toBeVisible();
  await button(page, 'Send a test').click();
  await expect(page.getByText('Pushes reach this device')).toBeVisible();

  await Promise.all([
    page.waitForResponse('**/devices'),
    page.getByRole('switch', {name: 'Push notifications'}).click(),
  ]);
  await makeDue(stack, team, [post]);
  await expect(
    page.getByRole('tab', {name: 'Calendar, 1 waiting'}),
  ).toBeVisible();
  await expect
    .poll(() => stack.mail.received(team.owner.user.email))
    .toHaveLength(1);
  expect(stack.push.received(token)).toMatchObject([{message: {kind: 'test'}}]);
});

test('where notifications are allowed, push and live channel make one, and its click opens the post', async ({
  page,
  open,
  stack,
  team,
}) => {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(`
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(...values) {
        shown.push(super(...values));
      }
    };`);
  const titles = () => page.evaluate('shown.map(each => each.title)');
  const post = await team.addPost(await addApprovedAccount(team, [team.owner]));
  const token = await openAsDevice(page, stack, () => open('library'));
  await makeDue(stack, team, [post]);
  await expect(
    page.getByRole('tab', {name: 'Calendar, 1 waiting'}),
  ).toBeVisible();

  // Pushes arrive in order, so by this one the reminder has come by both routes.
  await expect.poll(() => stack.push.received(token)).toHaveLength(1);
  await team.owner.call('sendTestPush', {});
  await expect
    .poll(titles)
    .toEqual(['Time to post to @harbor.daily', 'Pushes reach this device']);
  await page.evaluate('shown[0].dispatchEvent(new Event("click"))');
  await expect(button(page, 'Copy caption')).toBeVisible();
});
