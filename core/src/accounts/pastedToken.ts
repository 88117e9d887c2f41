import * as z from 'zod';

/** A token never holds a space, so line breaks from copying it are dropped. */
export const accessTokenInput = z
  .string()
  .max(4000, 'That is too long for an access token')
  .overwrite(pasted => pasted.replace(/^\s*Bearer\s|[\s"']/gi, ''))
  .regex(/^[!-~]+$/, 'Paste the whole access token');

export const externalIdInput = z
  .string('Give the account id as text, since numbers this long get rounded')
  .trim()
  .regex(
    /^[\w-]{1,64}$/,
    'Enter the account id, a number such as 17841400000000000',
  );
