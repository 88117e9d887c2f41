import type {Locator, Page} from '@playwright/test';
import {drawPhoto, type Artwork} from '../../../dev/pictures/artwork';
import type {Team} from '../../support/team';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const photoFile = async (name: string, artwork: Artwork = {}) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await drawPhoto({width: 400, height: 500, ...artwork}),
});

export const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', {name, exact: true});

export const tiles = (page: Page) => page.getByTestId(/^media-/);

export async function upload(page: Page, ...files: ChosenFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Upload').last().click();
  await (await chooser).setFiles(files);
}

export const library = async ({owner, workspaceId}: Team) =>
  (await owner.call('listMedia', {workspaceId})).items;

export const posts = async ({owner, workspaceId}: Team) =>
  (await owner.call('listPosts', {workspaceId})).items;
