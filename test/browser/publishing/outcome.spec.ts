import {fromNow, HOUR_MS, MINUTE_MS} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {expect, expectAccessible, test} from '../support/fixtures';

test('a post in trouble warns, shows its next attempt, is stopped and is rescheduled with a missed one', async ({
  page,
  stack,
  team,
  open,
}) => {
  const account = await team.addBusiness('harbor_coffee_roasters_lisboa1');
  const {externalId} = account;
  const missed = await team.addPost(account, {
    caption:
      'The new espresso blend is on the shelves at last, with notes of plum',
  });
  await bringForward(stack.services, [missed], -7 * HOUR_MS);
  stack.instagram.failNext({call: 'create', error: 'restricted', externalId});
  stack.instagram.failNext({call: 'create', error: 'unavailable', externalId});
  const post = await team.addPost(account, {
    caption: 'Open late on Friday',
    scheduledAt: fromNow(8 * MINUTE_MS),
  });
  await open(`editor?postId=${post.id}`);
  const outcome = page.getByTestId('outcome');
  await expect(outcome).toContainText('This post may not go out');
  await expect(outcome).toContainText('Instagram has restricted this account');

  await bringForward(stack.services, [post]);
  await expect(outcome).toContainText(/Next attempt at \d/);
  await outcome.getByRole('button', {name: 'Stop'}).click();
  await expect(outcome).toContainText('Publishing was stopped');
  await outcome.getByRole('button', {name: 'History'}).click();
  await expect(outcome.getByRole('listitem')).toContainText([
    'Owner stopped it',
    'Instagram is having trouble',
    'Owner scheduled it for',
  ]);
  await expectAccessible(page);

  await outcome.getByRole('button', {name: 'Reschedule failed posts'}).click();
  await expect(page.getByTestId('new-time')).toContainText([
    missed.caption,
    post.caption,
  ]);
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Reschedule 2 posts'}).click();
  await expect(page.getByText('2 posts rescheduled')).toBeVisible();
  await expect(page.getByText(/changed elsewhere/i)).toHaveCount(0);
  const [first, second] = [await team.read(missed), await team.read(post)];
  expect([first.status, second.status]).toEqual(['scheduled', 'scheduled']);
  expect(first.scheduledAt! < second.scheduledAt!).toBe(true);
});

test('a person settles unconfirmed posts, and a live one links to the network', async ({
  page,
  stack,
  team,
  open,
}) => {
  const account = await team.addBusiness();
  const {externalId} = account;
  async function openUnconfirmed(caption: string) {
    const images = [await drawPhoto({width: 40, height: 40})];
    await stack.instagram.seedPost(externalId, {caption, images});
    stack.instagram.failNext({
      call: 'publish',
      error: 'spam',
      yetDone: true,
      externalId,
    });
    const post = await team.addPost(account, {caption});
    await bringForward(stack.services, [post]);
    await open(`editor?postId=${post.id}`);
  }
  const outcome = page.getByTestId('outcome');

  await openUnconfirmed('Cupping at noon');
  await expect(outcome).toContainText('Is this post live?');
  await expectAccessible(page);
  await outcome.getByRole('button', {name: 'It is live'}).click();
  await expect(outcome).toContainText('Live on Instagram');
  expect(stack.instagram.published(externalId)).toHaveLength(1);

  await openUnconfirmed('New beans');
  await outcome.getByRole('button', {name: 'Try again'}).click();
  await page.getByRole('button', {name: 'Send again'}).click();
  const view = outcome.getByRole('button', {name: 'View on Instagram'});
  await expect(view).toBeVisible();
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    view.click(),
  ]);
  await expect(tab).toHaveURL(
    stack.instagram.published(externalId).at(-1)!.permalink,
  );
});
