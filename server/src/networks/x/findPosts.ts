import * as z from 'zod';
import {CLOCK_SKEW_MS, type AccountAccess, type Prepared} from '../publisher';
import {mapResult, type NetworkResult} from '../result';
import {bearer, withQuery} from '../send';
import type {XApi} from './api';
import {notesSchema} from './prepare';

const postSchema = z.object({
  id: z.string(),
  text: z.string(),
  attachments: z
    .object({media_keys: z.array(z.string()).optional()})
    .optional(),
  entities: z
    .object({
      urls: z
        .array(z.object({url: z.string(), expanded_url: z.string().optional()}))
        .optional(),
    })
    .optional(),
});

// An empty timeline lacks `data`, and so does a 200 that carries only errors.
const timelineSchema = z.union([
  z.object({data: z.array(postSchema)}).transform(({data}) => data),
  z.object({meta: z.object({result_count: z.literal(0)})}).transform(() => []),
]);

/** X gives a bare domain a scheme, so schemes and closing slashes are left out. */
function comparable(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/https?:\/\/|\/(?!\w)/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Undoes X's escaping and link shortening. */
function textAsSent({text, entities}: z.infer<typeof postSchema>): string {
  const unescaped = text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
  return (entities?.urls ?? []).reduce(
    (restored, link) =>
      restored.replace(link.url, () => link.expanded_url ?? link.url),
    unescaped,
  );
}

/** The ids of the account's recent posts that could be this one. */
export async function findPosts(
  api: XApi,
  access: AccountAccess,
  caption: string,
  prepared: Prepared,
  sentAt: Date,
): Promise<NetworkResult<string[]>> {
  const since = new Date(sentAt.getTime() - CLOCK_SKEW_MS);
  const url = withQuery(`/2/users/${access.externalId}/tweets`, {
    start_time: since.toISOString().replace(/\.\d+Z$/, 'Z'),
    max_results: '100',
    exclude: 'retweets',
    'tweet.fields': 'created_at,entities,attachments',
  });
  const timeline = await api.call(
    {method: 'GET', url, headers: bearer(access)},
    timelineSchema,
  );
  const [firstUpload] = notesSchema.parse(prepared).uploads;
  const isOurs = (post: z.infer<typeof postSchema>): boolean => {
    const mediaKeys = post.attachments?.media_keys ?? [];
    return firstUpload
      ? mediaKeys.includes(firstUpload.media_key)
      : mediaKeys.length === 0 &&
          comparable(textAsSent(post)) === comparable(caption);
  };
  return mapResult(timeline, posts =>
    posts.filter(isOurs).map(post => post.id),
  );
}
