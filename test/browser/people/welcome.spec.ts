import {mailedCode} from '../../support/mailedCode';
import {PASSWORD} from '../../support/team';
import {expect, expectAccessible, test} from '../support/fixtures';
import {button, field, heading} from './controls';

test('a new user signs up by keyboard and creates a workspace in their own timezone', async ({
  otherDevice,
  stack,
}) => {
  const page = await otherDevice({timezoneId: 'Asia/Kolkata'});
  await page.goto(`${stack.url}/app/`);
  await button(page, 'Sign up').click();
  await field(page, 'E-mail').fill('Founder@ninefold.test');
  await page.keyboard.press('Enter');
  await page.keyboard.type('short');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await expectAccessible(page);
  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(button(page, /^Timezone/)).toContainText('Asia/Kolkata');
  await field(page, 'Workspace name').fill('Tide Bakery');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No posts scheduled')).toBeVisible();
});

test('a mailed code resets the password and signs the other device out', async ({
  page,
  stack,
  team,
  open,
  otherDevice,
}) => {
  const {email} = team.owner.user;
  const other = await otherDevice();
  await open('calendar', team.owner, other);
  await expect(other.getByText('No posts scheduled')).toBeVisible();

  await page.goto('sign-in');
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('00000000');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Set password').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await field(page, 'Code').fill(await mailedCode(stack, email));
  await button(page, 'Set password').click();

  await button(page, /Harbor Coffee/).click();
  await expect(page.getByText('No posts scheduled')).toBeVisible();
  await expect(heading(other, 'Sign in')).toBeVisible();
});
