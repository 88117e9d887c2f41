import {MINUTE_MS, toWallTime} from '@ninefold/core';
import type {Page} from '@playwright/test';
import {bringForward} from '../../../dev/bringForward';
import type {Team} from '../../support/team';
import {expect, expectAccessible, test} from '../support/fixtures';

const button = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});

async function pickMedia(page: Page, items: {id: string}[]) {
  await button(page, 'Add media').click();
  for (const {id} of items) {
    await page.getByTestId(`media-${id}`).click();
  }
  await button(page, 'Done').click();
}

/** The editor takes whole minutes, so this rounds up. */
async function chooseTime(page: Page, {workspace}: Team, minutesAhead: number) {
  const {day, time} = toWallTime(
    Date.now() + (minutesAhead + 1) * MINUTE_MS - 1,
    workspace.timezone,
  );
  await page.getByLabel('Date', {exact: true}).fill(day);
  await page.getByLabel('Time', {exact: true}).fill(time);
}

const savedPosts = async ({owner, workspaceId}: Team) =>
  (await owner.call('listPosts', {workspaceId})).items;

test('acceptance 3: Auto post', async ({page, stack, team, open}) => {
  const account = await team.addBusiness();
  const photo = await team.addPhoto();
  await open('calendar');
  await button(page, 'Create post').click();
  await pickMedia(page, [photo]);
  await page.getByRole('textbox', {name: 'Caption'}).fill('First light');
  await chooseTime(page, team, 6);
  await expect(page.getByText('Publishes by itself')).toBeVisible();
  await button(page, 'Schedule').click();
  await expect(page.getByText('Scheduled for')).toBeVisible();

  const posts = await savedPosts(team);
  const card = page.getByTestId(`post-${posts[0]!.id}`);
  await expect(card).toContainText('Auto');
  await bringForward(stack.services, posts);
  await button(page, 'Today').click();
  await expect(card).toContainText('Published');
  const [live, ...others] = stack.instagram.published(account.externalId);
  expect([live?.caption, others]).toEqual(['First light', []]);
  expect(await savedPosts(team)).toMatchObject([
    {status: 'published', externalPostId: live!.id},
  ]);
  await card.click();
  await expect(page.getByText('View on Instagram')).toBeVisible();
});

test('acceptance 5: Carousel size', async ({page, team, open}) => {
  await team.addBusiness();
  const photos = [];
  while (photos.length < 11) {
    photos.push(await team.addPhoto());
  }
  await open('editor');
  await pickMedia(page, photos);
  await chooseTime(page, team, 60);
  await button(page, 'Schedule').click();
  await expect(page.getByText('Carousels hold 2–10 items')).toBeInViewport();
  await expectAccessible(page);
  expect(await savedPosts(team)).toEqual([]);
});

test('acceptance 6: Short-text limit', async ({page, team, open}) => {
  await team.addX();
  await open('editor');
  const caption = page.getByRole('textbox', {name: 'Caption'});
  const red = 'rgb(185, 28, 28)';
  for (const fullText of ['a'.repeat(280), '語'.repeat(140)]) {
    await caption.fill(fullText);
    await expect(page.getByText('280/280')).not.toHaveCSS('color', red);
    await expect(button(page, 'Schedule')).toBeEnabled();
    await caption.press('a');
    await expect(page.getByText('281/280')).toHaveCSS('color', red);
    await expect(button(page, 'Schedule')).toBeDisabled();
  }
});

test('acceptance 10: Past time', async ({page, team, open}) => {
  await team.addBusiness();
  await open(`editor?mediaIds=${(await team.addPhoto()).id}`);
  await chooseTime(page, team, 2);
  await button(page, 'Schedule').click();
  await expect(
    page.getByText('Choose a time at least 5 minutes ahead'),
  ).toBeInViewport();
  expect(await savedPosts(team)).toEqual([]);
});

test("a double tap on the picker's Done does not reach Schedule", async ({
  page,
  team,
  open,
}) => {
  await team.addBusiness();
  const photo = await team.addPhoto();
  await page.clock.install();
  await open('editor');
  await chooseTime(page, team, 60);
  await button(page, 'Add media').click();
  await page.getByTestId(`media-${photo.id}`).click();
  await button(page, 'Done').hover();
  await page.clock.pauseAt(Date.now() + 5000);
  await button(page, 'Done').dblclick({delay: 50});
  await page.clock.resume();
  await page.getByRole('textbox', {name: 'Caption'}).fill('Not ready yet');
  await button(page, 'Save draft').click();
  await expect(page.getByText('Draft saved')).toBeVisible();
  expect(await savedPosts(team)).toMatchObject([
    {status: 'draft', caption: 'Not ready yet', mediaIds: [photo.id]},
  ]);
});

test("text outlasts the browser's Back and a reload, then goes out now on both networks", async ({
  page,
  stack,
  team,
  open,
}) => {
  const [instagram, x] = [await team.addBusiness(), await team.addX()];
  const photo = await team.addPhoto();
  await open('calendar');
  await button(page, 'Create post').click();
  await page.getByRole('checkbox', {name: 'on Instagram'}).click();
  await page.getByRole('checkbox', {name: 'on X'}).click();
  await pickMedia(page, [photo]);
  await page.getByRole('textbox', {name: 'Caption'}).fill('Doors are open');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/editor/);
  await page.reload();

  await button(page, 'Post now').click();
  await page
    .getByRole('dialog', {name: 'Post now?'})
    .getByRole('button', {name: 'Post now'})
    .click();
  await expect
    .poll(() =>
      [
        ...stack.instagram.published(instagram.externalId),
        ...stack.x.published(x.externalId),
      ].map(({caption}) => caption),
    )
    .toEqual(['Doors are open', 'Doors are open']);
});

test("the browser's Back closes the media picker first, then the editor", async ({
  page,
  open,
}) => {
  await open('calendar');
  await button(page, 'Create post').click();
  await page.waitForURL(/editor/);
  await button(page, 'Add media').click();
  const picker = page.getByRole('heading', {name: 'Add media'});
  await expect(picker).toBeVisible();
  await page.goBack();
  await expect(picker).toBeHidden();
  await expect(page).toHaveURL(/editor/);
  await expect(button(page, 'Schedule')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Schedule')).toBeHidden();
});
