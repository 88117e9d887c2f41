import * as z from 'zod';

const PROFILE_LINK =
  /^(?:https?:\/\/)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)\/(?:_u\/)?([^/?#]+)(?:\/(?:profilecard|reels|tagged))?\/?(?:[?#].*)?$/;
// Text copied from an app often carries invisible marks of writing direction.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** `@Name`, `name` and a link to the profile all mean `name`. */
export const handleInput = z
  .string()
  .max(500, 'That is too long for a handle')
  .overwrite(typed => {
    const text = typed.replace(INVISIBLE, '').trim().toLowerCase();
    return (PROFILE_LINK.exec(text)?.[1] ?? text).replace(/^[@＠]\s*/, '');
  })
  .regex(
    /^[a-z0-9._]{1,30}$/,
    'Enter a handle such as @yourname, or paste a link to the profile',
  );
