import AxeBuilder from '@axe-core/playwright';
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type {BrowserEntry} from '../../../dev/browser';
import {startStack, type Stack} from '../../../dev/scratchStack';
import {signInPage} from '../../../dev/signInPage';
import {createTeam, type Person, type Team} from '../../support/team';

interface Fixtures {
  team: Team;
  /** Opens a path under /app/, signed in to the team's workspace: by default as its Owner, in `page`. */
  open(path: string, as?: Person, on?: Page): Promise<void>;
  /** A page in a second browser that shares nothing with the first. */
  otherDevice(options?: BrowserContextOptions): Promise<Page>;
  watchConsole(page: Page): void;
}

// Chromium itself reports every refused or offline request.
const networkNoise = /Failed to load resource|WebSocket connection to/;

export const test = base.extend<Fixtures, {entry: BrowserEntry; stack: Stack}>({
  /** `test.use({entry: 'dev'})` runs a file on the entry that hands in push and billing. */
  entry: ['production', {scope: 'worker', option: true}],
  stack: [
    async ({entry}, provide) => {
      const stack = await startStack({
        browserAppDir: JSON.parse(process.env.BUILT_APPS!)[entry],
      });
      await provide(stack);
      await stack.close();
    },
    {scope: 'worker'},
  ],
  baseURL: ({stack}, provide) => provide(`${stack.url}/app/`),
  team: async ({stack}, provide) => provide(await createTeam(stack)),
  watchConsole: [
    async ({page}, provide) => {
      const complaints: string[] = [];
      function watch(watched: Page) {
        watched.on('pageerror', error =>
          complaints.push(error.stack ?? error.message),
        );
        watched.on('console', message => {
          if (
            ['error', 'warning'].includes(message.type()) &&
            !networkNoise.test(message.text())
          ) {
            complaints.push(message.text());
          }
        });
      }
      watch(page);
      await provide(watch);
      expect(complaints, 'the console stays clean').toEqual([]);
    },
    {auto: true},
  ],
  open: ({page, stack, team}, provide) =>
    provide(async (path, as = team.owner, on = page) => {
      await signInPage(on, stack.url, as, team.workspaceId);
      await on.goto(`${stack.url}/app/${path}`);
    }),
  async otherDevice({browser, watchConsole}, provide) {
    const pages: Page[] = [];
    await provide(async options => {
      const page = await (await browser.newContext(options)).newPage();
      watchConsole(page);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },
});

export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect(serious).toEqual([]);
}

export {expect};
