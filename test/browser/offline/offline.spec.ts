import {library, photoFile, tiles, upload} from '../media/support';
import {button, field, heading} from '../people/controls';
import {expect, test} from '../support/fixtures';
import {setOffline} from '../support/setOffline';
import {
  card,
  saveDraft,
  savedCaptions,
  secondTab,
  showTab,
  signIn,
  untilStored,
  WAITING,
  write,
} from './support';

test.beforeEach(async ({page, team, open}) => {
  const account = await team.addPersonal();
  await open('calendar');
  await untilStored(page, account.id);
});

test('two tabs share what waits, and each draft and upload arrives once', async ({
  page,
  context,
  team,
}) => {
  await setOffline(context, true);
  await saveDraft(page, 'Morning');
  await expect(card(page, 'Morning')).toContainText(WAITING);
  await showTab(page, 'Library');
  await upload(page, await photoFile('Tunnel.jpg'));
  await expect(page.getByTestId('upload-Tunnel.jpg')).toContainText(WAITING);
  const tab = await secondTab(page);
  await expect(tab.getByTestId('upload-Tunnel.jpg')).toContainText(WAITING);
  await showTab(tab, 'Calendar');
  await expect(card(tab, 'Morning')).toContainText(WAITING);

  await setOffline(context, false);
  await expect(card(tab, 'Morning')).not.toContainText(WAITING);
  await showTab(tab, 'Library');
  for (const each of [page, tab]) {
    await expect(tiles(each)).toHaveCount(1);
    await expect(each.getByTestId('upload-Tunnel.jpg')).toBeHidden();
  }
  expect(await savedCaptions(team)).toEqual(['Morning']);
  expect(await library(team)).toHaveLength(1);
});

test('tabs sign out together, even offline, and sign in together', async ({
  page,
  context,
  team,
  watchConsole,
}) => {
  const member = await team.addMember();
  await showTab(page, 'Settings');
  await page.waitForURL(/settings/);
  const tab = await secondTab(page);
  watchConsole(tab);
  await expect(tab.getByText(team.owner.user.email)).toBeVisible();
  await setOffline(context, true);
  await button(page, /^Sign out/).click();
  await expect(field(tab, 'E-mail')).toHaveValue('');

  await setOffline(context, false);
  await signIn(page, member);
  await button(page, /Harbor Coffee/).click();
  await showTab(tab, 'Settings');
  await expect(tab.getByText(member.user.email)).toBeVisible();
});

test('an expired session says so, and keeps what waits and what was being typed', async ({
  page,
  context,
  team,
}) => {
  await setOffline(context, true);
  await saveDraft(page, 'Morning');
  await write(page, 'Half a thought');
  await team.owner.call('signOut', {});
  await setOffline(context, false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.reload();
  await expect(field(page, 'E-mail')).toHaveValue(team.owner.user.email);

  await signIn(page, team.owner);
  await button(page, /Harbor Coffee/).click();
  await expect(card(page, 'Morning')).not.toContainText(WAITING);
  await button(page, 'Create post').click();
  await expect(field(page, 'Caption')).toHaveValue('Half a thought');
});

test('a tab closed during a save makes one post, and does not offer its text again', async ({
  page,
  context,
  team,
}) => {
  // The server gets the write, and its answer never comes.
  await page.route('**/posts/batch', route => route.fetch());
  await saveDraft(page, 'Morning');
  await expect.poll(() => savedCaptions(team)).toEqual(['Morning']);
  await page.waitForFunction(() =>
    /handedOver[^}]+true/.test(localStorage['persist:unsaved']),
  );
  await page.close();

  const tab = await context.newPage();
  await tab.goto('calendar');
  await expect(card(tab, 'Morning')).not.toContainText(WAITING);
  await button(tab, 'Create post').click();
  await expect(field(tab, 'Caption')).toHaveValue('');
  expect(await savedCaptions(team)).toEqual(['Morning']);
});

test('a full browser keeps an offline draft in the editor, saves it online, and signs out', async ({
  page,
  context,
  team,
}) => {
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(String(size), 'x'.repeat(size));
      } catch {}
    }
  });
  await setOffline(context, true);
  await saveDraft(page, 'Morning');
  await expect(page.getByText('no room left')).toBeVisible();

  await setOffline(context, false);
  await button(page, 'Save draft').click();
  await expect.poll(() => savedCaptions(team)).toEqual(['Morning']);
  await showTab(page, 'Settings');
  await button(page, /^Sign out/).click();
  await expect
    .poll(() => team.owner.call('getMe', {}).catch(error => error.status))
    .toBe(401);
});

test('a member who was removed while offline can still copy what they wrote', async ({
  page,
  context,
  team,
  open,
}) => {
  const member = await team.addMember();
  await open('editor', member);
  await field(page, 'Caption').fill('Closing early today');
  await setOffline(context, true);
  await button(page, 'Save draft').click();
  await expect(card(page, 'Closing early today')).toContainText(WAITING);
  await team.owner.call('removeMember', {
    workspaceId: team.workspaceId,
    userId: member.user.id,
  });

  await setOffline(context, false);
  await expect(heading(page, 'Create workspace')).toBeVisible();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Closing early today');
});

test('a Library that was never opened has its pictures offline', async ({
  page,
  context,
  team,
}) => {
  const {id, thumbUrl} = await team.addPhoto();
  const fetched = page.waitForEvent(
    'requestfinished',
    request => request.url() === thumbUrl,
  );
  await page.reload();
  await fetched;
  await untilStored(page, id);
  await setOffline(context, true);
  await page.goto('library');
  await expect(tiles(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await tiles(page).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});

test('on a weak signal the app opens, and a missing picture comes with the connection', async ({
  page,
  context,
  team,
}) => {
  const {thumbUrl} = await team.addPhoto();
  await context.route('**/app/library', () => {});
  await context.route(
    url => url.href === thumbUrl,
    route => route.abort(),
  );
  await page.goto('library');
  await expect(tiles(page).locator('svg')).toBeVisible();

  await setOffline(context, true);
  await context.unrouteAll();
  await setOffline(context, false);
  await expect(tiles(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    400,
  );
});
