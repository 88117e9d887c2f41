import {freeSlots} from '@ninefold/core';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {centreOf, mouseOf} from '../../../dev/pointers';
import {expect, test} from '../support/fixtures';
import {setOffline} from '../support/setOffline';
import {drag, dropOn, expectSaved, lift, lifted, plan, tile} from './support';

test('an offline move waits, survives a restart and is then sent', async ({
  page,
  context,
  team,
  open,
}) => {
  const [early, late] = await plan(team, ['10:00', '14:00']);
  await open('feed');
  await expect(tile(page, early)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(
    id => JSON.stringify(localStorage).includes(id),
    early.id,
  );
  await setOffline(context, true);
  await drag(page, mouseOf(page), early, late);
  await expect(tile(page, early)).toContainText(
    /Waiting for connection.*14:00/,
  );

  await page.reload();
  await expect(tile(page, early)).toContainText(
    /Waiting for connection.*14:00/,
  );
  await expectSaved(team, [early, late], ['10:00', '14:00']);

  await setOffline(context, false);
  await expectSaved(team, [early, late], ['14:00', '10:00']);
  await expect(tile(page, early)).not.toContainText('Waiting');
});

test("two people at once: a teammate's move waits for the drop, which is then refused", async ({
  page,
  team,
  open,
  otherDevice,
}) => {
  const [a, b, c] = await plan(team, ['10:00', '12:00', '14:00']);
  const other = await otherDevice();
  let hasHeard = false;
  page.on('websocket', socket =>
    socket.on(
      'framereceived',
      ({payload}) => (hasHeard ||= payload.includes(c.id)),
    ),
  );
  await Promise.all([
    open('feed'),
    open('feed', await team.addMember(), other),
  ]);
  const mouse = mouseOf(page);
  await lift(page, mouse, a);
  const places = () =>
    Promise.all([a, b, c].map(post => centreOf(tile(page, post))));
  const before = await places();

  await drag(other, mouseOf(other), b, c);
  await expect.poll(() => hasHeard).toBe(true);
  await mouse.moveTo(before[2]!);
  await expect(lifted(page)).toContainText('14:00');
  expect(await places()).toEqual(before);

  await dropOn(page, mouse, c);
  await expect(
    page.getByText(/Not moved. These posts were changed elsewhere/),
  ).toBeVisible();
  await expect.poll(places).toEqual([before[0], before[2], before[1]]);
  await drag(page, mouse, a, c);
  await expect(tile(other, a)).toContainText('12:00');
  await expectSaved(team, [a, b, c], ['12:00', '14:00', '10:00']);
});

test('Library items join as drafts, are arranged, and take the next free days', async ({
  page,
  team,
  open,
}) => {
  const [scheduled] = await plan(team, ['10:00']);
  const [first, second, tall] = [
    await team.addPhoto(),
    await team.addPhoto(),
    await team.addPhoto({height: 800}),
  ];
  await open('feed');
  await page.getByRole('button', {name: 'Add from Library'}).click();
  for (const {id} of [first, second, tall]) {
    await page.getByTestId(`media-${id}`).click();
  }
  await page.getByRole('button', {name: 'Done'}).click();
  const listed = async () =>
    (await team.owner.call('listPosts', {workspaceId: team.workspaceId})).items;
  await expect.poll(listed).toHaveLength(4);
  const [blocked, b, a] = await listed();
  expect([a, b, blocked].map(post => post!.mediaIds[0])).toEqual([
    first.id,
    second.id,
    tall.id,
  ]);
  await drag(page, mouseOf(page), a!, b!);

  await page.getByRole('button', {name: 'Schedule drafts'}).click();
  await expect(page.getByText('Photo 1 is taller than 4:5')).toBeVisible();
  await page.getByRole('button', {name: 'Schedule 2 posts'}).click();
  const slots = freeSlots([scheduled], team.workspace, 2, Date.now());
  await expect
    .poll(() => Promise.all([b!, a!, blocked!].map(team.read)))
    .toMatchObject([
      ...slots.map(scheduledAt => ({status: 'scheduled', scheduledAt})),
      {status: 'draft', scheduledAt: null},
    ]);
});

test('Refresh brings in a post that was made on Instagram', async ({
  page,
  team,
  open,
  stack,
}) => {
  const account = await team.addBusiness();
  await open('feed');
  await expect(page.getByText('Start with a few pictures')).toBeVisible();
  await stack.instagram.seedPost(account.handle, {
    caption: 'From the counter',
    images: [await drawPhoto({width: 80, height: 100})],
  });
  await page.getByRole('button', {name: 'Refresh feed'}).click();
  await page
    .getByRole('button', {name: /Published, Photo, From the counter/})
    .click();
  await expect(
    page.getByRole('button', {name: 'Open in Instagram'}),
  ).toBeVisible();
});
