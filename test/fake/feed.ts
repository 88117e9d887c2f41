import {
  assertImportsPosts,
  checkMove,
  latestFirst,
  revise,
  slotDrafts,
  toProfilePost,
  wholeList,
  type Placement,
  type Post,
} from '@ninefold/core';
import {findIn, type FakeCall, type FakeHandlers} from './data';
import {findPost, savePost, surroundingsOf} from './posts';

const postsOf = ({data, workspaceId}: FakeCall) =>
  data.posts.filter(post => post.workspaceId === workspaceId);

function saveAll(
  call: FakeCall,
  steps: {post: Post; to: Partial<Placement>}[],
) {
  const checked = steps.map(({post, to}) => ({
    post,
    values:
      to.status === post.status
        ? to
        : {...to, ...revise(post, to, surroundingsOf(call, post))},
  }));
  return wholeList(
    checked.map(({post, values}) => savePost(call, post, values)),
  );
}

export const feedHandlers: FakeHandlers = {
  swapPosts: (move, call) =>
    saveAll(
      call,
      checkMove(postsOf(call), {...move, kind: 'swap'}, Date.now()),
    ),
  insertPost: (move, call) =>
    saveAll(
      call,
      checkMove(postsOf(call), {...move, kind: 'insert'}, Date.now()),
    ),
  scheduleDrafts({postIds, seen}, call) {
    const drafts = postIds.map(id => findPost(call, id));
    const planned = {
      posts: postsOf(call).filter(
        post => post.accountId === drafts[0]!.accountId,
      ),
      workspace: call.data.workspaces.find(({id}) => id === call.workspaceId)!,
      now: Date.now(),
    };
    return saveAll(call, slotDrafts(drafts, planned, seen));
  },
  listProfilePosts({accountId, cursor = '0', limit}, call) {
    const all = postsOf(call)
      .filter(
        post => post.accountId === accountId && post.status === 'published',
      )
      .map(toProfilePost)
      .sort(latestFirst);
    const end = Number(cursor) + limit;
    return {
      items: all.slice(Number(cursor), end),
      nextCursor: end < all.length ? String(end) : null,
    };
  },
  // There is no Instagram behind the fake, so a refresh finds nothing new.
  refreshProfile: ({accountId}, call) =>
    assertImportsPosts(findIn(call.data.accounts, call, accountId, 'account')),
};
