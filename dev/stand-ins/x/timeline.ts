import twitterText from 'twitter-text';
import {listedPosts, type Post} from '../network/registry';
import {refuse} from './errors';
import {signedInAccount, type X} from './model';

/** X gives text back escaped, with links shortened and one more link for the media. */
function describe(
  {id, caption, slides, receivedAt}: Post,
  fields: string[],
): object {
  const urls: {url: string; expanded_url: string}[] = [];
  let text = '';
  let rest = caption;
  for (const link of twitterText.extractUrls(caption)) {
    const url = `https://t.co/${id.slice(-8)}${urls.length}z`;
    const at = rest.indexOf(link);
    urls.push({
      url,
      expanded_url: link.includes('://') ? link : `http://${link}`,
    });
    text += rest.slice(0, at) + url;
    rest = rest.slice(at + link.length);
  }
  text += slides.length > 0 ? `${rest} https://t.co/${id.slice(-10)}` : rest;
  const optional = {
    created_at: new Date(receivedAt).toISOString(),
    entities: urls.length > 0 ? {urls} : undefined,
    attachments:
      slides.length > 0
        ? {media_keys: slides.map(slide => slide.source)}
        : undefined,
  };
  return {
    id,
    text: text
      .trim()
      .normalize('NFC')
      .replaceAll('&', '&amp;')
      .replaceAll('<', '&lt;')
      .replaceAll('>', '&gt;'),
    ...Object.fromEntries(
      Object.entries(optional).filter(([field]) => fields.includes(field)),
    ),
  };
}

export function addTimeline(x: X): void {
  x.routes.get(
    '/2/users/:id/tweets',
    x.api.endpoint('list', incoming => {
      signedInAccount(x, incoming);
      const {
        id = '',
        start_time: startTime,
        max_results: maxResults = '10',
        'tweet.fields': fields = '',
      } = incoming.params;
      const account = x.registry.find(id);
      const since = startTime ? Date.parse(startTime) : 0;
      const limit = Number(maxResults);
      if (!account || Number.isNaN(since) || !(limit >= 5 && limit <= 100)) {
        refuse('invalidRequest');
      }
      const posts = listedPosts(account)
        .filter(post => post.receivedAt >= since)
        .slice(0, limit);
      const data =
        posts.length > 0
          ? posts.map(post => describe(post, fields.split(',')))
          : undefined;
      return {body: {data, meta: {result_count: posts.length}}};
    }),
  );
}
