import {addDays, toWallTime} from '@ninefold/core';
import {expect, expectAccessible, test} from '../support/fixtures';
import {setOffline} from '../support/setOffline';

test('acceptance 1: Empty start', async ({page, open}) => {
  await open('');
  await expect(page.getByText('No posts scheduled')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Create', exact: true}),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Upload media'}).click();
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
});

test('a day or a time slot opens the editor with its time filled in', async ({
  page,
  team,
  open,
}) => {
  const day = addDays(toWallTime(Date.now(), team.workspace.timezone).day, 10);
  const date = page.getByLabel('Date', {exact: true});
  const time = page.getByLabel('Time', {exact: true});
  await open(`calendar?day=${day}`);
  await page.getByTestId(`day-${day}`).click();
  await expect(date).toHaveValue(day);
  await expect(time).toHaveValue(team.workspace.defaultPostingTime);
  await page.goBack();
  await expect(page).toHaveURL(`calendar?day=${day}`);

  await page.setViewportSize({width: 1440, height: 900});
  await page.getByRole('radio', {name: 'Week'}).click();
  await page.getByTestId(`slot-${day}-14:00`).click();
  await expect(date).toHaveValue(day);
  await expect(time).toHaveValue('14:00');
});

test('acceptance 11: Offline draft', async ({
  page,
  context,
  team,
  open,
  otherDevice,
}) => {
  await team.addPost(await team.addBusiness(), {
    status: 'draft',
    scheduledAt: null,
    caption: 'From the cache',
  });
  const second = await otherDevice();
  await open('calendar', team.owner, second);
  await open('calendar');
  const cached = page.getByRole('button', {name: 'From the cache'});
  await expect(cached.locator('img')).toBeAttached();
  await page.evaluate('navigator.serviceWorker.ready');

  await setOffline(context, true);
  await page.getByRole('button', {name: 'Create post'}).click();
  await expect(page.getByRole('button', {name: 'Post now'})).toBeDisabled();
  await page
    .getByRole('textbox', {name: 'Caption'})
    .fill('Written on the plane');
  await page.getByRole('button', {name: 'Save draft'}).click();
  const draft = page.getByRole('button', {name: 'Written on the plane'});
  await expect(draft).toContainText('Waiting for connection');

  await expect(page).toHaveURL(/calendar/);
  await page.reload();
  await expect(draft).toContainText('Waiting for connection');
  await expect(cached.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(second.getByText('From the cache')).toBeVisible();
  await expect(second.getByText('Written on the plane')).toBeHidden();

  await setOffline(context, false);
  await expect(second.getByText('Written on the plane')).toBeVisible();
  await expect(draft).not.toContainText('Waiting for connection');
  const {items} = await team.owner.call('listPosts', {
    workspaceId: team.workspaceId,
  });
  expect(items.map(({caption}) => caption).sort()).toEqual([
    'From the cache',
    'Written on the plane',
  ]);
});
