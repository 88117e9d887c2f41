import {listedPosts, type Account, type Post} from '../network/registry';
import {statusOf} from './containers';
import {refuse} from './errors';
import {
  allowedAccount,
  pageOf,
  pickFields,
  VERSION,
  type Instagram,
} from './model';

export function profileFields(
  {url}: Instagram,
  {externalId, handle}: Account,
): Record<string, unknown> {
  return {
    id: externalId,
    username: handle,
    name: handle,
    profile_picture_url: `${url}/avatars/${handle}`,
  };
}

function postFields(
  {url, site, behaviour}: Instagram,
  {handle}: Account,
  post: Post,
): Record<string, unknown> {
  const [first] = post.slides;
  const loneType = first?.type === 'video' ? 'VIDEO' : 'IMAGE';
  return {
    id: post.id,
    caption: (behaviour.listCaptions && post.caption) || undefined,
    media_type: post.slides.length > 1 ? 'CAROUSEL_ALBUM' : loneType,
    media_url: first && `${url}/cdn/${first.file}`,
    // No video is decoded here, so the account's picture serves as its cover.
    thumbnail_url:
      loneType === 'VIDEO' ? `${url}/avatars/${handle}` : undefined,
    permalink: url + site.postPath(handle, post.id),
    timestamp: new Date(post.receivedAt)
      .toISOString()
      .replace(/\.\d+Z$/, '+0000'),
  };
}

export function addReadingRoutes(instagram: Instagram): void {
  const {routes, api, registry, state} = instagram;

  routes.get(
    `${VERSION}/:id/media`,
    api.endpoint('list', incoming => {
      const account = allowedAccount(instagram, incoming);
      return {
        body: pageOf(listedPosts(account), incoming, post =>
          postFields(instagram, account, post),
        ),
      };
    }),
  );

  const readProfile = api.endpoint('profile', incoming => ({
    body: pickFields(
      profileFields(instagram, allowedAccount(instagram, incoming)),
      incoming.params.fields,
    ),
  }));

  const readContainer = api.endpoint('status', incoming => {
    const {id = '', fields} = incoming.params;
    const container = state.data.containers[id] ?? refuse('objectMissing');
    allowedAccount(instagram, incoming, container.accountId);
    return {body: pickFields({id, ...statusOf(container)}, fields)};
  });

  const readPost = api.endpoint('permalink', ({token, params}) => {
    for (const accountId of (token ?? refuse('tokenExpired')).accountIds) {
      const account = registry.get(accountId);
      const post = account.posts.find(({id}) => id === params.id);
      if (post) {
        return {
          body: pickFields(postFields(instagram, account, post), params.fields),
        };
      }
    }
    return refuse('objectMissing');
  });

  routes.get(`${VERSION}/:id`, (request, response, next) => {
    const {id} = request.params;
    const readOther = registry.find(id) ? readProfile : readPost;
    return (id in state.data.containers ? readContainer : readOther)(
      request,
      response,
      next,
    );
  });
}
