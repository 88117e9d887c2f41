import {PASSWORD} from '../../support/team';
import {expect, expectAccessible, test} from '../support/fixtures';
import {button, field, heading} from './controls';

test('the Owner changes the settings, and a Member sees them but cannot', async ({
  page,
  team,
  open,
  otherDevice,
}) => {
  const theirs = await otherDevice();
  await open('settings', await team.addMember(), theirs);
  await open('settings');

  await button(page, /^Timezone/).click();
  await page.getByRole('searchbox').fill('são');
  await button(page, /^Sao Paulo/).click();
  await button(page, 'Change timezone').click();
  await expect(page.getByRole('searchbox')).toHaveCount(0);

  await button(page, /^Default posting time/).click();
  await page.getByLabel('Time', {exact: true}).fill('07:45');
  await button(page, 'Save').click();
  await button(page, /^Workspace name/).click();
  await field(page, 'Workspace name').fill('Harbor Roastery');
  await page.keyboard.press('Enter');
  await button(page, /^Display name/).click();
  await field(page, 'Your name').fill('Head roaster');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Display name/)).toContainText('Head roaster');
  await expectAccessible(page);

  for (const value of ['America/Sao Paulo', '07:45', 'Harbor Roastery']) {
    await expect(theirs.getByText(value, {exact: true})).toBeVisible();
  }
  await expect(
    button(theirs, /Timezone|posting time|Workspace name|Delete workspace/),
  ).toHaveCount(0);
});

test('a user switches workspace, deletes it and signs out', async ({
  page,
  team,
  open,
}) => {
  await team.owner.call('createWorkspace', {
    name: 'Tide Bakery',
    timezone: 'Asia/Tokyo',
  });
  await open('settings');
  await button(page, 'Switch workspace').click();
  await button(page, /Tide Bakery/).click();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await expect(button(page, /^Timezone/)).toContainText('Asia/Tokyo');

  await button(page, 'Delete workspace').click();
  await expect(button(page, 'Delete')).toBeDisabled();
  await field(page, 'Workspace name').fill('tide bakery ');
  await button(page, 'Delete').click();
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
  await expect(page.getByText(/Tide Bakery|no longer have access/)).toHaveCount(
    0,
  );

  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => team.owner.call('getMe', {}).catch(error => error.status))
    .toBe(401);
});

test('an Owner hands the workspace over and then deletes their account', async ({
  page,
  team,
  open,
}) => {
  const heir = await team.addMember();
  await open('settings');
  await button(page, 'Delete my account').click();
  await expect(
    page.getByText('workspace that you own: Harbor Coffee'),
  ).toBeVisible();
  await button(page, 'Cancel').click();

  await button(page, 'Hand over workspace').click();
  await page.getByRole('radio', {name: heir.user.email}).click();
  await button(page, 'Hand over').click();
  await expect(button(page, 'Leave workspace')).toBeVisible();

  await button(page, 'Delete my account').press('Enter');
  await field(page, 'Password').fill(PASSWORD);
  // The live channel tells of the ended session before the answer arrives.
  await page.route('**/*', async route => {
    const response = await route.fetch();
    await heading(page, 'Sign in').waitFor();
    await route.fulfill({response});
  });
  await button(page, 'Delete').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toBeHidden();
  await page.unrouteAll({behavior: 'wait'});
  const {items} = await heir.call('listMembers', {
    workspaceId: team.workspaceId,
  });
  expect(items).toMatchObject([{userId: heir.user.id, role: 'owner'}]);
});
