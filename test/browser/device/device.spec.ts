import {expect, test} from '../support/fixtures';
import {setOffline} from '../support/setOffline';

test('a new tab opens the app with no connection, thumbnails and all', async ({
  page,
  context,
  team,
  open,
}) => {
  await team.addPost(await team.addBusiness(), {
    status: 'draft',
    scheduledAt: null,
    caption: 'Cached',
  });
  await open('calendar');
  await expect(
    page.getByRole('button', {name: 'Cached'}).locator('img'),
  ).toBeAttached();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() => {
    const stored = JSON.stringify(localStorage);
    return stored.includes('Cached') && stored.includes('thumbUrl');
  });
  await page.close();

  await setOffline(context, true);
  const tab = await context.newPage();
  const response = await tab.goto('calendar?never=visited');
  expect(response?.fromServiceWorker()).toBe(true);
  const thumbnail = tab.getByRole('button', {name: 'Cached'}).locator('img');
  await expect(thumbnail).toHaveJSProperty('complete', true);
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
});

test('a date can be typed, and a half-typed year is not taken', async ({
  page,
  open,
}) => {
  await open('editor');
  const date = page.getByLabel('Date', {exact: true});
  await date.pressSequentially('03032099');
  await date.blur();
  await expect(page.getByText('3 Mar 2099')).toBeVisible();

  await date.pressSequentially('040420');
  await date.blur();
  await expect(date).toHaveValue('2099-04-04');
});
