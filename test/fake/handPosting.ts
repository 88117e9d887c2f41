import {randomUUID} from 'node:crypto';
import {fromNow, handActions, type HandAction} from '@ninefold/core';
import {findIn, type FakeCall, type FakeHandlers} from './data';
import {findPost, savePost} from './posts';

const acting = (name: HandAction) => (input: any, call: FakeCall) => {
  const {data, user, workspaceId} = call;
  const post = findPost(call, input.postId);
  const account = findIn(data.accounts, call, post.accountId, 'account');
  const member = data.memberships.find(
    each => each.userId === user.id && each.workspaceId === workspaceId,
  )!;
  const scene = {post, account, member, now: Date.now()};
  return savePost(call, post, handActions[name](scene, input));
};

export const handPostingHandlers: FakeHandlers = {
  registerDevice: (input, {user}) => ({
    ...input,
    id: randomUUID(),
    userId: user.id,
    lastSeen: fromNow(),
  }),
  forgetDevice() {},
  claimPost: acting('claimPost'),
  markPosted: acting('markPosted'),
  skipPost: acting('skipPost'),
  snoozePost: acting('snoozePost'),
  reopenPost: acting('reopenPost'),
};
