import type {Locator, Page} from '@playwright/test';
import type {Post} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import type {Stack} from '../../../dev/scratchStack';
import type {Person, Team} from '../../support/team';
import {expect} from '../support/fixtures';

export const button = (page: Page, name: string) =>
  page.getByRole('button', {name: new RegExp(`^${name}`)}).last();

/** A double tap that a busy machine cannot stretch. */
export async function tapAgainOnceReplaced(target: Locator) {
  await target.evaluate(element => {
    const {x, y, width, height} = element.getBoundingClientRect();
    new MutationObserver((_, observer) => {
      if (!element.isConnected) {
        observer.disconnect();
        const under = document.elementFromPoint(x + width / 2, y + height / 2);
        (under as HTMLElement).click();
      }
    }).observe(document.body, {childList: true, subtree: true});
  });
  await target.click();
}

export async function addApprovedAccount(team: Team, approvers: Person[]) {
  return team.owner.call('setApprovers', {
    accountId: (await team.addPersonal()).id,
    approverIds: approvers.map(({user}) => user.id),
  });
}

export async function makeDue(stack: Stack, team: Team, posts: Post[]) {
  await bringForward(stack.services, posts);
  for (const post of posts) {
    await expect
      .poll(async () => (await team.read(post)).status)
      .toBe('notified');
  }
}

/** Answers for Instagram's site, so that no test leaves this machine. */
export const standInForInstagramSite = (page: Page) =>
  page
    .context()
    .route('https://www.instagram.com/**', route =>
      route.fulfill({body: 'Instagram'}),
    );
