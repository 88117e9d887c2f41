import type {Locator, Page} from '@playwright/test';

const named =
  (role: 'button' | 'textbox' | 'heading') =>
  (within: Page | Locator, name: string | RegExp) =>
    within.getByRole(role, {name, exact: true});

export const button = named('button');
export const field = named('textbox');
export const heading = named('heading');
