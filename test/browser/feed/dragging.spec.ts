import {bringForward} from '../../../dev/bringForward';
import {centreOf, fingerOf, mouseOf} from '../../../dev/pointers';
import {expect, expectAccessible, test} from '../support/fixtures';
import {drag, dropOn, expectSaved, lift, lifted, plan, tile} from './support';

test.use({hasTouch: true});

for (const [input, pointerOf] of [
  ['a mouse', mouseOf],
  ['touch', fingerOf],
] as const) {
  test(`acceptance 7: Feed reorder, by ${input}`, async ({
    page,
    team,
    open,
  }) => {
    const [early, late] = await plan(team, ['10:00', '14:00']);
    await open('feed');
    const pointer = await pointerOf(page);
    await lift(page, pointer, early);
    const slot = await centreOf(tile(page, late));
    await pointer.moveTo(slot);
    await expect(lifted(page)).toContainText('14:00');
    await pointer.release();

    await expectSaved(team, [early, late], ['14:00', '10:00']);
    await expect(lifted(page)).toBeHidden();
    expect(await centreOf(tile(page, early))).toEqual(slot);
    await expect(tile(page, late)).toContainText('10:00');
    await expect(page).toHaveURL(/feed$/);
    await tile(page, late)[input === 'touch' ? 'tap' : 'click']();
    await expect(page.getByRole('textbox', {name: 'Caption'})).toHaveValue(
      late.caption,
    );
  });
}

test('a swipe scrolls, and a tile held at the edge scrolls to a far slot', async ({
  page,
  team,
  open,
}) => {
  const posts = await plan(
    team,
    Array.from({length: 48}, (_, minute) => `10:${10 + minute}`),
  );
  const [first, last] = [posts[0]!, posts[47]!];
  await open('feed');
  const finger = await fingerOf(page);
  await lift(page, finger, last);
  const grid = (await page.getByTestId('feed-grid').boundingBox())!;
  await finger.moveTo({x: 200, y: grid.y + grid.height - 2});
  await expect(tile(page, first)).toBeInViewport({ratio: 0.9});
  await expect(tile(page, last), 'its cell has been recycled').toHaveCount(0);
  await dropOn(page, finger, first);
  await expectSaved(team, [first, last], ['10:57', '10:10']);

  // With the page's clock stopped, a busy machine cannot stretch the swipe into a hold.
  await expect(lifted(page)).toBeHidden();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await finger.press({x: 200, y: grid.y + 100});
  await finger.moveTo({x: 200, y: grid.y + 500}, 8);
  await finger.release();
  await page.clock.resume();
  await expect(tile(page, last)).not.toBeInViewport();
  await expect(lifted(page)).toBeHidden();
});

test('Insert moves the posts between along, and Undo puts them back', async ({
  page,
  team,
  open,
}) => {
  const posts = await plan(team, ['10:00', '11:00', '12:00', '13:00']);
  await open('feed');
  await page.getByRole('radio', {name: 'Insert'}).click();
  await drag(page, mouseOf(page), posts[0], posts[3]);
  await expectSaved(team, posts, ['13:00', '10:00', '11:00', '12:00']);
  await page.getByRole('button', {name: 'Undo'}).click();
  await expectSaved(team, posts, ['10:00', '11:00', '12:00', '13:00']);
});

test('a locked tile says why, and it, Escape and a drop outside move nothing', async ({
  page,
  team,
  open,
  stack,
}) => {
  const [published, early, late] = await plan(team, [
    '09:00',
    '10:00',
    '14:00',
  ]);
  await open('feed');
  await bringForward(stack.services, [published]);
  await expect(tile(page, published)).toHaveAccessibleName(/Published/);
  const mouse = mouseOf(page);

  await lift(page, mouse, late);
  await mouse.moveTo(await centreOf(tile(page, published)));
  await expect(tile(page, published)).toContainText(
    'Published posts stay where they are',
  );
  await mouse.release();

  await lift(page, mouse, late);
  await mouse.moveTo(await centreOf(tile(page, early)));
  await page.keyboard.press('Escape');
  await expect(lifted(page)).toBeHidden();
  await mouse.release();

  await lift(page, mouse, late);
  await mouse.moveTo({x: 200, y: 20});
  await mouse.release();
  await expect(lifted(page)).toBeHidden();
  await expect(page).toHaveURL(/feed$/);
  expect(await team.read(late)).toEqual(late);
  await expectAccessible(page);
});

test('the new time stays in view when a tile is held past the edge of the grid', async ({
  page,
  team,
  open,
}) => {
  const [early, , late] = await plan(team, ['10:00', '11:00', '12:00']);
  await open('feed');
  const mouse = mouseOf(page);
  await lift(page, mouse, late);
  const {x, y, width} = (await tile(page, early).boundingBox())!;
  await mouse.moveTo({x: x + width - 4, y: y + 4});
  await expect(lifted(page).getByText('10:00')).toBeInViewport({ratio: 0.99});
});

test('a tab that was out of sight during a move catches up when it is shown', async ({
  page,
  team,
  open,
}) => {
  const [early, late] = await plan(team, ['10:00', '14:00']);
  await page.setViewportSize({width: 1440, height: 900});
  await open('calendar');
  const shown = tile(page, early).filter({visible: true});
  await expect(shown).toContainText('10:00');
  await page.getByRole('tab', {name: 'Feed'}).click();
  await expect(page.getByText('Moving posts')).toBeVisible();
  await shown.hover();
  await shown.focus();
  for (const key of ['Space', 'ArrowLeft', 'Space']) {
    await page.keyboard.press(key);
  }
  await expectSaved(team, [early, late], ['14:00', '10:00']);
  await expect(tile(page, early).filter({visible: false})).toContainText(
    '10:00',
  );
  await page.getByRole('tab', {name: 'Calendar'}).click();
  await expect(page.getByText('Moving posts')).toBeHidden();
  await expect(shown).toContainText('14:00');
});

test('beside the calendar, the keyboard makes the same moves', async ({
  page,
  team,
  open,
}) => {
  const posts = await plan(team, ['10:00', '11:00', '12:00', '13:00', '14:00']);
  await page.setViewportSize({width: 1440, height: 900});
  await open('calendar');
  await tile(page, posts[4]).focus();
  for (const key of ['Space', 'ArrowRight', 'Escape']) {
    await page.keyboard.press(key);
  }
  await expect(tile(page, posts[4])).toBeFocused();
  for (const key of ['Space', 'ArrowDown', 'ArrowRight']) {
    await page.keyboard.press(key);
  }
  await expect(page.getByText(/Moves to .* at 10:00/)).toBeVisible();
  await page.keyboard.press('Space');
  await expectSaved(team, posts, ['14:00', '11:00', '12:00', '13:00', '10:00']);
  await expect(tile(page, posts[4])).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', {name: 'Caption'})).toHaveValue(
    'Post 4',
  );
});
