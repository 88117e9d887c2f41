import * as z from 'zod';

const MAX_PASTED_LENGTH = 2000;

const postAddress =
  /(?:^|\s)(?:https?:\/\/)?((?:(?:www|m|mobile)\.)?(?:instagram|x|twitter)\.com)(\/[\w./-]*[\w/-])(?=[?#\s]|\.?$)/i;

/** A post's address as people paste it: with no scheme, with tracking, or inside a sentence. */
export const postLinkInput = z
  .string()
  .max(MAX_PASTED_LENGTH, 'That link is too long')
  .refine(text => text.trim() === '' || postAddress.test(text), {
    error: 'Paste the link that Instagram or X gives under Copy link',
  })
  .transform(text => {
    const [, host, path] = postAddress.exec(text) ?? [];
    return host ? `https://${host.toLowerCase()}${path}` : undefined;
  });
