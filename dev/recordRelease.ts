import {execFileSync} from 'node:child_process';
import {cp, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {chromium, type Page} from '@playwright/test';
import type {Session} from '@ninefold/core';
import {buildBrowserApp, findChromium} from './browser';
import {createClient} from './client';
import {logins} from './demo/logins';
import {drawPhoto} from './pictures/artwork';
import {drawVideo} from './pictures/video';
import {startStack, type Stack} from './scratchStack';
import {signInPage} from './signInPage';

// Records what this release stores into test/fixtures/<version>/, for later releases to open.

const SECRET_KEY = 'the key of the recorded releases, which is no secret';
const size = {width: 80, height: 100};

async function fillServer({
  url,
  instagram,
}: Stack): Promise<Session & {workspaceId: string}> {
  const session = await createClient(url).call('signUp', logins.owner);
  const {call, upload} = createClient(url, session.token);
  const {id: workspaceId} = await call('createWorkspace', {
    name: 'Harbor Coffee',
    timezone: 'Europe/Lisbon',
  });
  const grant = instagram.addAccount({handle: 'harborcoffee'});
  const {id: accountId} = await call('addAccount', {
    workspaceId,
    network: 'photo',
    kind: 'business',
    ...grant,
  });
  await call('setApprovers', {accountId, approverIds: [session.user.id]});
  const photo = await upload({
    workspaceId,
    label: 'Café',
    file: await drawPhoto(size),
  });
  const video = await upload({
    workspaceId,
    label: 'Pour',
    file: await drawVideo(size),
  });

  const post = {workspaceId, accountId, mediaIds: [photo.id]};
  await call('createPost', {
    ...post,
    mediaIds: [video.id, photo.id],
    caption: 'Scheduled 🌿',
    scheduledAt: '2099-01-01T18:00:00Z',
    status: 'scheduled',
  });
  await call('createPost', {
    ...post,
    caption: 'Saved draft',
    byHand: true,
    note: 'Add music',
  });
  const {id: postId} = await call('createPost', {
    ...post,
    caption: 'Published',
  });
  await call('publishPost', {postId});
  while (!(await call('getPost', {postId})).permalink) {
    await sleep(100);
  }
  return {...session, workspaceId};
}

/** Leaves a cache, a queued draft, a queued upload and unsaved text. */
async function fillDevice(page: Page, queuedPhoto: string): Promise<string> {
  const press = (name: string): Promise<void> =>
    page.getByRole('button', {name, exact: true}).click();
  const caption = page.getByRole('textbox', {name: 'Caption'});
  const untilStored = (text: string): Promise<unknown> =>
    page.waitForFunction(
      wanted => JSON.stringify(localStorage).includes(wanted),
      text,
    );

  await untilStored('Saved draft');
  await page.getByRole('tab', {name: 'Library'}).click();
  await untilStored('Pour');
  await page.context().setOffline(true);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press('Upload'),
  ]);
  await chooser.setFiles(queuedPhoto);
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await press('Create post');
  await caption.fill('Queued draft');
  await press('Save draft');
  await press('Create post');
  await caption.fill('Unsaved text');
  await untilStored('Unsaved text');
  return page.evaluate(() => JSON.stringify(localStorage, null, 2));
}

function dumpDatabase(url: string): string {
  const options = [
    '--inserts',
    '--no-owner',
    '--no-comments',
    '--exclude-schema=graphile_worker',
  ];
  // Comments and psql's own commands go, so that any client can load it.
  return execFileSync('pg_dump', [...options, url], {encoding: 'utf8'}).replace(
    /^(--.*|\\.*|)\n/gm,
    '',
  );
}

const {version} = JSON.parse(await readFile('package.json', 'utf8')) as {
  version: string;
};
const folder = join('test/fixtures', version);
await mkdir(folder);
const browserAppDir = await buildBrowserApp('production');
const stack = await startStack({browserAppDir, env: {SECRET_KEY}});
const browser = await chromium.launch({executablePath: findChromium()});
try {
  const session = await fillServer(stack);
  const page = await browser.newPage({viewport: {width: 390, height: 844}});
  await signInPage(page, stack.url, session, session.workspaceId);
  await page.goto(`${stack.url}/app/calendar`);
  const queuedPhoto = join(folder, 'queued.jpg');
  await writeFile(queuedPhoto, await drawPhoto({...size, scene: 'sea'}));
  const device = await fillDevice(page, queuedPhoto);

  const {DATABASE_URL, MEDIA_DIR} = stack.services.settings;
  await writeFile(
    join(folder, 'device.json'),
    device.replaceAll(stack.url, 'PUBLIC_URL'),
  );
  await writeFile(join(folder, 'database.sql'), dumpDatabase(DATABASE_URL));
  await writeFile(
    join(folder, 'access.json'),
    JSON.stringify({SECRET_KEY, ...session}, null, 2),
  );
  await cp(
    join(MEDIA_DIR, session.workspaceId),
    join(folder, 'media', session.workspaceId),
    {recursive: true},
  );
} finally {
  await browser.close();
  await stack.close();
  await rm(browserAppDir, {recursive: true});
}
