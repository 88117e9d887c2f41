import type {Page} from '@playwright/test';
import type {Session} from '@ninefold/core';

/** Leaves a browser as a sign-in would, without going through the form. */
export async function signInPage(
  page: Page,
  url: string,
  {token, user}: Session,
  workspaceId: string | null,
): Promise<void> {
  // redux-persist stores each field as JSON inside JSON.
  const fields = Object.entries({token, user, workspaceId}).map(
    ([name, value]) => [name, JSON.stringify(value)],
  );
  await page.goto(`${url}/app/mark.svg`);
  await page.evaluate(
    stored => localStorage.setItem('persist:session', stored),
    JSON.stringify(Object.fromEntries(fields)),
  );
}
