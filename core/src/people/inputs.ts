import * as z from 'zod';
import {textInput} from '../api/fields';
import {isTimezone} from '../time/wallTime';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 8;
export const INVITE_DAYS = 7;
export const RESET_MINUTES = 30;

const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 60;

const badEmail = 'Enter a valid e-mail address';

/** Mail apps copy an address as `Name <address>;` or as a link, often with invisible marks. */
function bareAddress(pasted: string): string {
  return pasted
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .trim()
    .replace(/[,;.]$/, '')
    .replace(/^[^<@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/i, '');
}

export const emailInput = z
  .string()
  .overwrite(bareAddress)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, badEmail)
  .pipe(z.email(badEmail));

export const passwordInput = textInput(MAX_PASSWORD_LENGTH).min(
  1,
  'Enter your password',
);

export const newPasswordInput = textInput(MAX_PASSWORD_LENGTH).min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const codeInput = z
  .string()
  .overwrite(code => code.replace(/[^a-z\d]/gi, '').toUpperCase())
  .length(
    CODE_LENGTH,
    `Enter the ${CODE_LENGTH}-character code from the e-mail`,
  );

/** Names stand in lists and in the subjects of mail, so they are kept to one line. */
export const nameInput = z
  .string()
  .overwrite(name => name.replace(/\s+/g, ' ').trim())
  .pipe(textInput(MAX_NAME_LENGTH));

export const workspaceNameInput = nameInput.refine(
  name => name.length >= 2,
  `Use 2–${MAX_NAME_LENGTH} characters`,
);

// Newer engines also take a bare offset such as +01:00, which phones do not.
export const timezoneInput = z
  .string()
  .trim()
  .refine(
    name => /^[a-z]/i.test(name) && isTimezone(name),
    'Choose a timezone such as Europe/Lisbon',
  );

export const clockTimeInput = z.iso.time({
  precision: -1,
  error: 'Enter a time such as 18:30',
});
