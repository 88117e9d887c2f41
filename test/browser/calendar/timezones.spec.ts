import type {BrowserContextOptions, Page} from '@playwright/test';
import {signInPage} from '../../../dev/signInPage';
import {createTeam} from '../../support/team';
import {test as base, expect} from '../support/fixtures';

interface Planner {
  page: Page;
  /** Drafts may lie in the past, so these fixed dates never go stale. */
  saveDraftAt(day: string, time: string): Promise<void>;
  storedTimes(): Promise<(string | null)[]>;
}

const test = base.extend<{
  plan(
    timezone: string,
    day: string,
    device: BrowserContextOptions,
  ): Promise<Planner>;
}>({
  plan: ({stack, otherDevice}, provide) =>
    provide(async (timezone, shownDay, device) => {
      const {owner, workspaceId, addPersonal} = await createTeam(
        stack,
        timezone,
      );
      await addPersonal();
      const page = await otherDevice(device);
      await page.clock.setFixedTime('2027-01-08T12:00:00Z');
      await signInPage(page, stack.url, owner, workspaceId);
      await page.goto(`${stack.url}/app/calendar?day=${shownDay}`);
      return {
        page,
        async saveDraftAt(day, time) {
          await page.getByRole('button', {name: 'Create post'}).click();
          await page.getByLabel('Date', {exact: true}).fill(day);
          await page.getByLabel('Time', {exact: true}).fill(time);
          await page.getByRole('button', {name: 'Save draft'}).click();
        },
        async storedTimes() {
          const {items} = await owner.call('listPosts', {workspaceId});
          return items.map(({scheduledAt}) => scheduledAt).sort();
        },
      };
    }),
});

test('08:00 in Kathmandu, chosen in Los Angeles on a 12-hour clock', async ({
  plan,
}) => {
  const {page, saveDraftAt, storedTimes} = await plan(
    'Asia/Kathmandu',
    '2027-02-01',
    {timezoneId: 'America/Los_Angeles', locale: 'en-US'},
  );
  await saveDraftAt('2027-02-01', '08:00');
  await expect.poll(storedTimes).toEqual(['2027-02-01T02:15:00.000Z']);
  await expect(page.getByTestId(/^post-/)).toContainText('8:00 AM');
  await expect(
    page.getByRole('button', {name: /Kath?mandu time/}),
  ).toBeVisible();
});

test("New York's daylight saving: after the change, twice, and skipped", async ({
  plan,
}) => {
  const {page, saveDraftAt, storedTimes} = await plan(
    'America/New_York',
    '2027-11-07',
    {},
  );
  await saveDraftAt('2027-03-15', '09:00');
  await saveDraftAt('2027-11-07', '01:30');
  await expect(page.getByTestId(/^post-/)).toHaveText([/01:30/]);
  await saveDraftAt('2027-03-14', '02:30');
  await expect(
    page.getByText('02:30 does not exist on that day'),
  ).toBeInViewport();
  expect(await storedTimes()).toEqual([
    '2027-03-15T13:00:00.000Z',
    '2027-11-07T05:30:00.000Z',
  ]);
});

test('Sunday 23:30 in Los Angeles stays on Sunday, in month and week', async ({
  plan,
}) => {
  const {page, saveDraftAt, storedTimes} = await plan(
    'America/Los_Angeles',
    '2027-01-31',
    {},
  );
  await saveDraftAt('2027-01-31', '23:30');
  await expect.poll(storedTimes).toEqual(['2027-02-01T07:30:00.000Z']);
  await page.setViewportSize({width: 1100, height: 900});
  await expect(page.getByTestId('day-2027-01-31')).toContainText('23:30');
  await page.getByRole('radio', {name: 'Week'}).click();
  await expect(page.getByTestId('slot-2027-01-31-22:00')).toContainText(
    '23:30',
  );
});

test("a Tokyo time inside the device's own daylight-saving gap", async ({
  plan,
}) => {
  const {page, saveDraftAt, storedTimes} = await plan(
    'Asia/Tokyo',
    '2027-03-14',
    {timezoneId: 'America/New_York'},
  );
  await saveDraftAt('2027-03-14', '02:30');
  await expect.poll(storedTimes).toEqual(['2027-03-13T17:30:00.000Z']);
  await expect(page.getByTestId(/^post-/)).toContainText('02:30');
});
