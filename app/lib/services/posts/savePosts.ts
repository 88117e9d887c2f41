import {v4 as newId} from 'uuid';
import {
  applyChanges,
  blankDraft,
  differingFields,
  fromNow,
  handPostingDefaults,
  notFound,
  pickFields,
  publishingDefaults,
  type Post,
  type PostChanges,
} from '@ninefold/core';
import {localError} from '../../api/failures';
import {selectAccount} from '../../store/directory';
import {selectOutbox} from '../../store/outbox';
import {postsReceived} from '../../store/posts';
import {selectPost} from '../../store/shownPosts';
import type {RootState} from '../../store/store';
import type {Outcome} from '../outbox/outbox';
import {creating} from '../outbox/postWrites';
import type {Runtime} from '../runtime';

/** The post as the server will have it, as far as this device can tell. */
function foresee(state: RootState, post: Post, changes: PostChanges): Post {
  const {accountId = post.accountId, mediaIds = post.mediaIds} = changes;
  const account = selectAccount(state, accountId);
  if (!account) {
    throw notFound('account');
  }
  const slides = mediaIds.flatMap(id => state.media.byId[id] ?? []);
  const revised = {...post, ...applyChanges(post, changes, {account, slides})};
  return slides.length === mediaIds.length
    ? {...revised, thumbUrl: slides[0]?.thumbUrl ?? null}
    : {...revised, format: post.format};
}

export type NewPost = PostChanges & {accountId: string; id?: string};

/** Saves posts in the workspace in use, all or none. */
export async function createPosts(
  {store, outbox}: Runtime,
  wanted: NewPost[],
): Promise<Outcome<'createPosts'>> {
  const state = store.getState();
  const workspaceId = state.session.workspaceId ?? '';
  const posts = wanted.map((changes, index) =>
    foresee(
      state,
      {
        ...blankDraft(changes.accountId),
        ...publishingDefaults,
        ...handPostingDefaults,
        id: changes.id ?? newId(),
        workspaceId,
        authorId: state.session.user?.id ?? '',
        format: 'text',
        thumbUrl: null,
        updatedAt: fromNow(),
        version: 0,
        // Above any that the server has given, as its own will be.
        gridOrder: Date.now() + index,
      },
      changes,
    ),
  );
  return outbox.send(creating(workspaceId, posts));
}

/** Sends only the fields that differ from `seen`, the post as the person began with it. */
export async function updatePost(
  {store, outbox}: Runtime,
  seen: Post,
  wanted: PostChanges,
): Promise<Outcome<'updatePost'>> {
  const state = store.getState();
  const fields = differingFields(seen, wanted);
  const changes = {...pickFields(wanted, fields), status: wanted.status};
  const post = foresee(state, selectPost(state, seen.id) ?? seen, changes);
  const {status, publishMode, format, thumbUrl} = post;
  return outbox.send({
    name: 'updatePost',
    input: {...changes, postId: post.id, seen: pickFields(seen, fields)},
    patches: {[post.id]: {...changes, status, publishMode, format, thumbUrl}},
    typed: [post],
  });
}

export function deletePost(
  {outbox}: Runtime,
  {id, status}: Post,
): Promise<Outcome<'deletePost'>> {
  return outbox.send({
    name: 'deletePost',
    input: {postId: id, unlessPublished: String(status !== 'published')},
    patches: {[id]: null},
  });
}

/** Never queued: it sends the post's waiting writes first, and rejects if it cannot. */
export async function postNow(
  {store, outbox, request}: Runtime,
  postId: string,
): Promise<Post> {
  await outbox.flush();
  if (selectOutbox(store.getState()).some(({patches}) => postId in patches)) {
    throw localError('postNowOffline');
  }
  const post = await request('publishPost', {postId}, newId());
  store.dispatch(postsReceived([post]));
  return post;
}
