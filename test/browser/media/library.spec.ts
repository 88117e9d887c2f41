import {randomBytes, randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {fileLimits, fromNow, MINUTE_MS} from '@ninefold/core';
import {drawVideo} from '../../../dev/pictures/video';
import {media} from '../../../server/src/db/schema/media';
import {expect, expectAccessible, test} from '../support/fixtures';
import {setOffline} from '../support/setOffline';
import {button, library, photoFile, tiles, upload} from './support';

test('acceptance 2: Upload', async ({page, team, open}) => {
  await open('library');
  // 100% shows for under a second, so the page itself keeps watch.
  const reached = await page.evaluateHandle(() => {
    const values: Record<string, string | null> = {};
    new MutationObserver(() =>
      document
        .querySelectorAll('[role=progressbar][aria-valuenow]')
        .forEach(bar => {
          values[bar.ariaLabel!] = bar.ariaValueNow;
        }),
    ).observe(document, {subtree: true, childList: true, attributes: true});
    return values;
  });
  await upload(
    page,
    await photoFile('Flat white.jpg'),
    await photoFile('Harbour.jpg', {scene: 'sea'}),
  );

  await expect(button(page, 'Flat white, Photo')).toBeVisible();
  await expect(button(page, 'Harbour, Photo')).toBeVisible();
  expect(await reached.jsonValue()).toEqual({
    'Uploading Flat white.jpg': '100',
    'Uploading Harbour.jpg': '100',
  });
  expect(await library(team)).toHaveLength(2);
  await expectAccessible(page);
});

test('a bad file is named while a large photo is resized and a video gets its poster and plays', async ({
  page,
  team,
  open,
}) => {
  const raw = {width: 2000, height: 1500, channels: 3} as const;
  const large = await sharp(randomBytes(9e6), {raw})
    .png({compressionLevel: 0})
    .toBuffer();
  const sent: number[] = [];
  page.on('requestfinished', async request => {
    if (request.method() === 'POST' && request.url().endsWith('/media')) {
      sent.push(Number(await request.headerValue('Content-Length')));
    }
  });
  await open('library');
  await upload(
    page,
    {name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0)},
    {name: 'grain.png', mimeType: 'image/png', buffer: large},
    {
      name: 'pour.mp4',
      mimeType: 'video/mp4',
      buffer: await drawVideo({index: 'last', sound: 'aac'}),
    },
  );
  await expect(page.getByRole('alert')).toContainText('empty.jpg is empty');
  await expect(tiles(page)).toHaveCount(2);
  expect(large.length).toBeGreaterThan(fileLimits.photoBytes);
  expect(
    sent.filter(bytes => bytes > 0 && bytes < fileLimits.photoBytes),
  ).toHaveLength(3);

  const video = (await library(team)).find(({type}) => type === 'video')!;
  const poster = await (await fetch(video.thumbUrl)).arrayBuffer();
  expect(await sharp(poster).metadata()).toMatchObject({
    width: 144,
    height: 180,
  });
  await button(page, 'pour, Video, 0:04').click();
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate(
          (player: HTMLVideoElement) =>
            player.getVideoPlaybackQuality().totalVideoFrames,
        ),
    )
    .toBeGreaterThan(10);
});

test('an upload waits for a connection, survives a reload and arrives once', async ({
  page,
  context,
  team,
  open,
}) => {
  await team.addPhoto({label: 'Crème brûlée'});
  await team.addPhoto({label: 'Harbour'});
  await open('library');
  await expect(tiles(page)).toHaveCount(2);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await setOffline(context, true);
  await page.getByRole('searchbox').fill('CREME');
  await expect(tiles(page)).toHaveCount(1);
  await upload(page, await photoFile('Tunnel.jpg'));
  const waiting = page.getByTestId('upload-Tunnel.jpg');
  await expect(waiting).toContainText('Waiting for connection');

  await page.reload();
  await expect(waiting).toContainText('Waiting for connection');
  await expect(tiles(page)).toHaveCount(2);
  await setOffline(context, false);

  await expect(button(page, 'Tunnel, Photo')).toBeVisible();
  expect((await library(team)).map(({label}) => label)).toEqual([
    'Tunnel',
    'Harbour',
    'Crème brûlée',
  ]);
});

test('on a computer: drop, page, filter, label, and delete unless a post needs it', async ({
  page,
  stack,
  team,
  open,
}) => {
  const used = await team.addPhoto({label: 'Beans'});
  const post = await team.addPost(await team.addPersonal(), {
    mediaIds: [used.id],
  });
  await stack.services.db.insert(media).values(
    Array.from({length: 120}, (_, age) => ({
      ...used,
      id: randomUUID(),
      label: `Old ${age}`,
      createdAt: fromNow(-(age + 1) * MINUTE_MS),
    })),
  );
  await page.setViewportSize({width: 1440, height: 900});
  await open('library');
  await button(page, 'Old 9, Photo').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, 'Old 119, Photo')).toBeVisible({timeout: 300});
  }).toPass();

  const dataTransfer = await page.evaluateHandle(
    bytes => {
      const held = new DataTransfer();
      held.items.add(new File([new Uint8Array(bytes)], 'Dropped.jpg'));
      return held;
    },
    [...(await photoFile('')).buffer],
  );
  const heading = page.getByRole('heading', {name: 'Library'});
  await heading.dispatchEvent('dragenter', {dataTransfer});
  await expect(page.getByText('Drop to upload')).toBeVisible();
  await heading.dispatchEvent('drop', {dataTransfer});
  await expect(button(page, 'Dropped, Photo')).toBeInViewport();

  await button(page, 'Dropped, Photo').click();
  await page.getByRole('textbox', {name: 'Label'}).fill('Pão de ló');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('searchbox').fill('pao');
  await expect(tiles(page)).toHaveCount(1);

  async function deleteTheOneShown() {
    await tiles(page).click();
    await button(page, 'Delete').click();
    await expect(page.getByText('Delete this photo?')).toBeVisible();
    await button(page, 'Delete').last().click();
  }
  await deleteTheOneShown();
  await button(page, 'Show all').click();
  await page.getByRole('checkbox', {name: 'Used', exact: true}).click();
  await expect(tiles(page)).toHaveCount(1);
  await deleteTheOneShown();
  await expect(
    page.getByRole('dialog').getByTestId(`post-${post.id}`),
  ).toBeVisible();
  await expectAccessible(page);
  expect((await library(team))[0]!.id).toBe(used.id);
});
