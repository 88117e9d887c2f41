import {randomUUID} from 'node:crypto';
import type {Locator} from '@playwright/test';
import {bringForward} from '../../../dev/bringForward';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {PASSWORD} from '../../support/team';
import {expect, test} from '../support/fixtures';

test.use({viewport: {width: 1440, height: 900}});

const mostTabs = 60;

async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabs = 0; tabs < mostTabs; tabs++) {
    if (await target.evaluate(element => element.matches(':focus'))) {
      break;
    }
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline-style', 'solid');
}

test('the core job by keyboard alone', async ({page, stack}) => {
  async function press(
    name: string | RegExp,
    role: 'button' | 'tab' = 'button',
  ) {
    await tabTo(page.getByRole(role, {name, exact: true}));
    await page.keyboard.press('Enter');
  }
  async function type(name: string, text: string) {
    await tabTo(page.getByRole('textbox', {name}));
    await page.keyboard.insertText(text);
  }
  const id = randomUUID().slice(0, 8);
  const {accessToken, externalId} = stack.instagram.addAccount({
    handle: `keys_${id}`,
  });

  await page.goto('sign-up');
  await type('E-mail', `owner-${id}@ninefold.test`);
  await type('Password', PASSWORD);
  await press('Sign up');
  await type('Workspace name', 'Harbor Coffee');
  await press('Create workspace');

  await press('Accounts', 'tab');
  await press('Connect account');
  await press(/Use an access token/);
  await type('Access token', accessToken);
  await type('Instagram account id', externalId);
  await press('Connect');
  await press('Done');

  await press('Create post');
  await press('Add media');
  const chooser = page.waitForEvent('filechooser');
  await press('Upload');
  await (
    await chooser
  ).setFiles({
    name: 'portrait.jpg',
    mimeType: 'image/jpeg',
    buffer: await drawPhoto({width: 600, height: 800}),
  });
  await expect(page.getByText('1 selected')).toBeVisible();
  await press('Done');
  await press('Crop');
  await press('Crop photo');
  await expect(page.getByText('Photo 1 is taller than 4:5')).toBeHidden();
  await type('Caption', 'No mouse was used');
  await press('Next free slot');
  await expect(page.getByLabel('Date', {exact: true})).not.toHaveValue('');
  const answer = page.waitForResponse('**/posts/batch');
  await press('Schedule');
  const {items} = await (await answer).json();
  await expect(page.getByRole('button', {name: 'Create post'})).toBeFocused();

  await bringForward(stack.services, items);
  await expect
    .poll(() => stack.instagram.published(externalId))
    .toMatchObject([
      {caption: 'No mouse was used', slides: [{width: 600, height: 750}]},
    ]);
});
