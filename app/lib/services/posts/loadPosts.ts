import {
  matchesFilter,
  MAX_PAGE_SIZE,
  type Post,
  type PostFilter,
} from '@ninefold/core';
import {asApiError} from '../../api/failures';
import {postsOutdated, postsReceived} from '../../store/posts';
import type {Basics} from '../basics';

/** Brings the store in line with every post that the filter matches. */
export async function loadPosts(
  {store, request}: Basics,
  workspaceId: string,
  filter: PostFilter,
): Promise<Post[]> {
  const cached = Object.values(store.getState().posts.byId).filter(
    post => post.workspaceId === workspaceId && matchesFilter(post, filter),
  );
  const listed: Post[] = [];
  let cursor: string | undefined;
  do {
    const page = await request('listPosts', {
      ...filter,
      workspaceId,
      cursor,
      limit: MAX_PAGE_SIZE,
    });
    store.dispatch(postsReceived(page.items));
    listed.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  const listedIds = new Set(listed.map(({id}) => id));
  store.dispatch(postsOutdated(cached.filter(({id}) => !listedIds.has(id))));
  return listed;
}

/** Reads one post afresh. Rejects with a 404 if it is gone. */
export async function loadPost(
  {store, request}: Basics,
  postId: string,
): Promise<Post> {
  const cached = store.getState().posts.byId[postId];
  try {
    const post = await request('getPost', {postId});
    store.dispatch(postsReceived([post]));
    return post;
  } catch (error) {
    if (cached && asApiError(error).status === 404) {
      store.dispatch(postsOutdated([cached]));
    }
    throw error;
  }
}
