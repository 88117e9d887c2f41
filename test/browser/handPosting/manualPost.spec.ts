import {drawVideo} from '../../../dev/pictures/video';
import {PASSWORD} from '../../support/team';
import {expect, expectAccessible, test} from '../support/fixtures';
import {setOffline} from '../support/setOffline';
import {
  addApprovedAccount,
  button,
  makeDue,
  tapAgainOnceReplaced,
} from './support';

test("the e-mail's link opens the post after sign-in, with its video playing", async ({
  page,
  stack,
  team,
}) => {
  const {owner, workspaceId} = team;
  const video = await owner.upload({
    workspaceId,
    file: await drawVideo(),
    name: 'clip.mp4',
  });
  const account = await addApprovedAccount(team, [owner]);
  await makeDue(stack, team, [
    await team.addPost(account, {mediaIds: [video.id]}),
  ]);
  await expect
    .poll(() => stack.mail.received(owner.user.email))
    .toHaveLength(1);

  await page.goto(
    stack.mail.received(owner.user.email)[0]!.text.match(/http\S+/)![0],
  );
  await page.getByRole('textbox', {name: 'E-mail'}).fill(owner.user.email);
  await page.getByRole('textbox', {name: 'Password'}).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(
    page.getByRole('heading', {name: 'Post to @harbor.daily'}),
  ).toBeVisible();
  await expect
    .poll(() =>
      page
        .locator('video')
        .evaluate((player: HTMLVideoElement) => player.currentTime),
    )
    .toBeGreaterThan(0);
  await button(page, 'Close').click();
  await expect(button(page, '1 post is waiting for you')).toBeVisible();
});

test('with no approver, any member works through what waits', async ({
  page,
  open,
  stack,
  team,
}) => {
  const member = await team.addMember();
  const account = await addApprovedAccount(team, []);
  const [first, second] = [
    await team.addPost(account),
    await team.addPost(account),
  ];
  await makeDue(stack, team, [first, second]);
  await team.owner.call('claimPost', {postId: first.id});
  await open('calendar', member);
  await expect(page.getByTestId(`post-${first.id}`)).toHaveAccessibleName(
    /To post/,
  );
  await expect(
    page.getByRole('tab', {name: 'Calendar, 2 waiting'}),
  ).toBeVisible();

  await button(page, '2 posts are waiting for you').click();
  await page.getByText('Owner is posting it').click();
  await button(page, 'Take over').click();
  // The second tap must not land on Next post, which takes this button's place.
  await tapAgainOnceReplaced(button(page, 'Mark as posted'));
  await button(page, 'Undo').click();
  await button(page, 'Skip').click();
  await expect(page.getByText(/Skipped by you/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Undo').click();

  await setOffline(page.context(), true);
  await button(page, 'Mark as posted').click();
  await expect(
    page.getByRole('dialog').getByText('Waiting for connection'),
  ).toBeVisible();
  await setOffline(page.context(), false);
  await expect
    .poll(() => team.read(first))
    .toMatchObject({status: 'published', handledBy: member.user.id});

  await button(page, 'Next post').click();
  await button(page, 'Snooze').click();
  await button(page, 'For an hour').click();
  await expect(
    page.getByRole('tab', {name: 'Calendar, 1 waiting'}),
  ).toBeVisible();
  await expect
    .poll(async () => (await team.read(second)).snoozedUntil)
    .not.toBeNull();
});
