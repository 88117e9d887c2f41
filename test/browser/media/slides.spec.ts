import sharp from 'sharp';
import {drawVideo} from '../../../dev/pictures/video';
import {centreOf, fingerOf, mouseOf} from '../../../dev/pointers';
import {expect, expectAccessible, test} from '../support/fixtures';
import {button, library, photoFile, posts, upload} from './support';

test.use({hasTouch: true});

test('slides picked C, A, B are published so, though C arrives last', async ({
  page,
  context,
  stack,
  team,
  open,
}) => {
  const account = await team.addBusiness();
  let release = () => {};
  await context.route(
    '**/media',
    route => {
      release = () => route.continue();
    },
    {times: 1},
  );
  await open('editor');
  await button(page, 'Add media').click();
  await upload(
    page,
    ...(await Promise.all(
      ['C', 'A', 'B'].map(name => photoFile(`${name}.jpg`)),
    )),
  );

  await expect(page.getByRole('checkbox', {name: 'B, Photo'})).toHaveText('3');
  await expect(page.getByText('1 upload has not arrived yet')).toBeVisible();
  await expect(button(page, 'Done')).toBeDisabled();
  release();
  await button(page, 'Done').click();
  await button(page, 'Save draft').click();

  await expect.poll(() => posts(team)).toHaveLength(1);
  const [post] = await posts(team);
  const [c, b, a] = await library(team);
  expect([c, a, b].map(item => item!.label)).toEqual(['C', 'A', 'B']);
  expect(post!.thumbUrl).toBe(c!.thumbUrl);
  await team.owner.call('publishPost', {postId: post!.id});
  await expect
    .poll(() =>
      stack.instagram
        .published(account.externalId)[0]
        ?.slides.map(({source}) => source),
    )
    .toEqual([c, a, b].map(item => expect.stringContaining(item!.id)));
});

test('the crop frame moves by finger, mouse and keyboard, and one tap crops every slide', async ({
  page,
  team,
  open,
}) => {
  await team.addBusiness();
  // White, but for a black band that only the lowest frame takes in.
  const file = await sharp({
    create: {width: 603, height: 860, channels: 3, background: 'white'},
  })
    .extend({bottom: 40, background: 'black'})
    .jpeg()
    .toBuffer();
  const tall = await team.owner.upload({workspaceId: team.workspaceId, file});
  const wide = await team.addPhoto({width: 1500, height: 501});
  await open(`media/${tall.id}`);
  await button(page.getByRole('dialog'), 'Create post').click();
  await button(page, 'Add media').click();
  await page.getByRole('checkbox', {name: 'photo, Photo'}).click();
  await button(page, 'Done').click();
  await expect(page.getByText('Photo 1 is taller than 4:5')).toBeVisible();
  await button(page, 'Crop').first().click();

  const frame = page.getByRole('slider', {name: 'Crop frame'});
  await expect(frame).toBeVisible();
  await expectAccessible(page);
  for (const [pointer, distance, end] of [
    [mouseOf(page), 120, '100'],
    [await fingerOf(page), -120, '0'],
  ] as const) {
    const {x, y} = await centreOf(frame);
    await pointer.press({x, y});
    await pointer.moveTo({x, y: y + distance});
    await pointer.release();
    await expect(frame).toHaveAttribute('aria-valuenow', end);
  }
  await frame.press('ArrowDown');
  await expect(frame).toHaveAttribute('aria-valuenow', '5');
  await frame.press('End');
  await button(page, 'Crop all to 4:5').click();
  await expect(page.getByText(/taller than|wider than/)).toHaveCount(0);
  await button(page, 'Save draft').click();

  await expect.poll(() => posts(team)).toHaveLength(1);
  const [second, first, ...originals] = await library(team);
  expect(originals.map(({id}) => id)).toEqual([wide.id, tall.id]);
  expect((await posts(team))[0]!.mediaIds).toEqual([first!.id, second!.id]);
  expect([first, second]).toMatchObject([
    {width: 603, height: 753},
    {width: 401, height: 501},
  ]);
  const pixels = await sharp(await (await fetch(first!.url)).arrayBuffer())
    .raw()
    .toBuffer();
  expect([pixels.at(0), pixels.at(-1)]).toEqual([255, 0]);
});

test('a 2.968 s clip is refused in the editor, not rounded up to 3', async ({
  page,
  team,
  open,
}) => {
  await team.addBusiness();
  const clip = await team.owner.upload({
    workspaceId: team.workspaceId,
    name: 'pour.mp4',
    file: await drawVideo({seconds: 2.968}),
  });
  await open(`editor?mediaIds=${clip.id}&day=2099-03-03&time=10:00`);
  await button(page, 'Schedule').click();
  await expect(page.getByText('lasts 2.96 s')).toBeInViewport();
  expect(await posts(team)).toEqual([]);
});
