import {openRelease, releases} from '../../support/openRelease';
import {card, showTab, WAITING} from '../offline/support';
import {button, field} from '../people/controls';
import {expect, test} from '../support/fixtures';

/** Runs in the page. */
async function fillDevice({
  stored,
  photo,
}: {
  stored: Record<string, string>;
  photo: number[];
}) {
  Object.assign(localStorage, stored);
  const uploadKey = Object.keys(stored).find(key => key.startsWith('upload:'))!;
  const opening = indexedDB.open('ninefold-uploads');
  opening.onupgradeneeded = () =>
    opening.result
      .createObjectStore('files')
      .put(
        new Blob([new Uint8Array(photo)]),
        JSON.parse(stored[uploadKey]!).file.location,
      );
  await new Promise(resolve => (opening.onsuccess = resolve));
}

for (const version of releases) {
  test(`what a device stored with ${version} opens whole`, async ({page}) => {
    const {url, read, call, close, workspaceId} = await openRelease(version, {
      browserAppDir: JSON.parse(process.env.BUILT_APPS!).production,
    });
    try {
      await page.goto(`${url}/healthz`);
      await page.evaluate(fillDevice, {
        stored: JSON.parse(
          String(await read('device.json')).replaceAll('PUBLIC_URL', url),
        ),
        photo: [...(await read('queued.jpg'))],
      });
      await page.route(/\/(workspaces|posts|media)\b/, route => route.abort());
      await page.goto(`${url}/app/calendar`);
      await expect(card(page, 'Saved draft')).toBeVisible();
      await expect(card(page, 'Queued draft')).toContainText(WAITING);
      await showTab(page, 'Library');
      await expect(page.getByTestId(/^media-/)).toHaveCount(2);
      await expect(page.getByTestId('upload-queued.jpg')).toBeVisible();

      await page.unrouteAll();
      await page.goto(`${url}/app/calendar`);
      await expect
        .poll(() => call('listPosts', {workspaceId, status: 'draft'}))
        .toMatchObject({
          items: [{caption: 'Queued draft'}, {caption: 'Saved draft'}],
        });
      await expect
        .poll(() => call('listMedia', {workspaceId, usage: 'unused'}))
        .toMatchObject({items: [{label: 'queued', width: 80}]});
      await button(page, 'Create post').click();
      await expect(field(page, 'Caption')).toHaveValue('Unsaved text');
    } finally {
      await page.close();
      await close();
    }
  });
}
