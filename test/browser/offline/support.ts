import type {Page} from '@playwright/test';
import {PASSWORD, type Person, type Team} from '../../support/team';
import {posts} from '../media/support';
import {button, field} from '../people/controls';

export const WAITING = 'Waiting for connection';

export const card = (page: Page, caption: string) =>
  page.getByRole('button', {name: caption});

export const showTab = (page: Page, name: string) =>
  page.getByRole('tab', {name}).click();

export const savedCaptions = async (team: Team) =>
  (await posts(team)).map(({caption}) => caption).sort();

/** Resolves once the app, and the record with this id, are there without a connection. */
export async function untilStored(page: Page, id: string) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(
    text => JSON.stringify(localStorage).includes(text),
    id,
  );
}

export async function secondTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

export async function write(page: Page, caption: string) {
  await button(page, 'Create post').click();
  await field(page, 'Caption').fill(caption);
}

export async function saveDraft(page: Page, caption: string) {
  await write(page, caption);
  await button(page, 'Save draft').click();
}

export async function signIn(page: Page, {user}: Person) {
  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}
