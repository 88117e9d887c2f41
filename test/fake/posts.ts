import {randomUUID} from 'node:crypto';
import {
  ApiError,
  assertDeletable,
  blankDraft,
  compareSlots,
  fromNow,
  handPostingDefaults,
  matchesFilter,
  overwrittenFields,
  publishingDefaults,
  revise,
  reviseForNow,
  wholeList,
  type ParsedInputOf,
  type Post,
} from '@ninefold/core';
import {findIn, type FakeCall, type FakeHandlers} from './data';

type Place = Pick<FakeCall, 'data' | 'workspaceId' | 'announce'>;

export const findPost = (call: Place, id: string) =>
  findIn(call.data.posts, call, id, 'post');

export function surroundingsOf(
  call: Place,
  {accountId, mediaIds}: Pick<Post, 'accountId' | 'mediaIds'>,
) {
  return {
    account: findIn(call.data.accounts, call, accountId, 'account'),
    slides: mediaIds.map(id =>
      findIn(call.data.media, call, id, 'photo or video'),
    ),
    now: Date.now(),
  };
}

export function savePost(call: Place, post: Post, values: Partial<Post>) {
  const startsOver =
    values.status !== post.status &&
    (values.status === 'draft' || values.status === 'scheduled');
  Object.assign(
    post,
    startsOver && {...publishingDefaults, ...handPostingDefaults},
    values,
  );
  post.version += 1;
  post.updatedAt = fromNow();
  post.thumbUrl =
    call.data.media.find(({id}) => id === post.mediaIds[0])?.thumbUrl ?? null;
  call.announce({
    type: 'posts',
    workspaceId: post.workspaceId,
    items: [post],
    removedIds: [],
  });
  return post;
}

function createPosts(
  wanted: ParsedInputOf<'createPosts'>['posts'],
  call: FakeCall,
) {
  const {data, workspaceId, user} = call;
  const posts = wanted.map((post): Post => ({
    ...publishingDefaults,
    ...handPostingDefaults,
    ...revise(blankDraft(post.accountId), post, surroundingsOf(call, post)),
    id: post.id ?? randomUUID(),
    workspaceId,
    authorId: user.id,
    gridOrder: ++data.lastGridOrder,
    thumbUrl: null,
    updatedAt: fromNow(),
    version: 0,
  }));
  if (posts.some(({id}) => data.posts.some(post => post.id === id))) {
    throw new ApiError(409, 'postExists', 'A post with this id already exists');
  }
  data.posts.push(...posts);
  return posts.map(post => savePost(call, post, {}));
}

export const postHandlers: FakeHandlers = {
  listPosts({workspaceId, cursor = '0', limit, ...filter}, {data}) {
    const all = data.posts
      .filter(
        post => post.workspaceId === workspaceId && matchesFilter(post, filter),
      )
      .sort((a, b) => compareSlots(b, a));
    const end = Number(cursor) + limit;
    return {
      items: all.slice(Number(cursor), end),
      nextCursor: end < all.length ? String(end) : null,
    };
  },
  getPost: ({postId}, call) => findPost(call, postId),
  createPost: (post, call) => createPosts([post], call)[0]!,
  createPosts: ({posts}, call) => wholeList(createPosts(posts, call)),
  updatePost({postId, seen, ...changes}, call) {
    const post = findPost(call, postId);
    const overwritten = overwrittenFields(post, changes, seen);
    const revision = revise(
      post,
      changes,
      surroundingsOf(call, {...post, ...changes}),
    );
    return {...savePost(call, post, revision), overwritten};
  },
  publishPost({postId}, call) {
    const post = findPost(call, postId);
    return savePost(call, post, reviseForNow(post, surroundingsOf(call, post)));
  },
  deletePost({postId, unlessPublished}, call) {
    assertDeletable(findPost(call, postId), unlessPublished);
    call.data.posts = call.data.posts.filter(({id}) => id !== postId);
    call.announce({
      type: 'posts',
      workspaceId: call.workspaceId,
      items: [],
      removedIds: [postId],
    });
  },
};
