import {
  addDays,
  fromNow,
  toInstant,
  toWallTime,
  type Post,
  type SocialAccount,
  type Workspace,
} from '@ninefold/core';
import {lockPost} from '../../server/src/posts/findPosts';
import {savePost} from '../../server/src/posts/savePosts';
import type {Client} from '../client';
import {drawPhoto} from '../pictures/artwork';
import type {Stack} from '../scratchStack';
import {pictures, VIDEO_LABEL, type PlannedPost} from './plan';

interface Demo {
  stack: Stack;
  owner: Client;
  workspace: Workspace;
  accounts: Record<PlannedPost['account'], SocialAccount>;
  mediaIds: Map<string, string>;
}

function plannedTime({at}: PlannedPost, {timezone}: Workspace): string | null {
  const today = toWallTime(Date.now(), timezone).day;
  return at
    ? toInstant({day: addDays(today, at[0]), time: at[1]}, timezone)
    : null;
}

/** Puts a post of the past on its stand-in's profile, and records it as published then. */
async function backdate(
  {stack, accounts}: Demo,
  {account, caption, slides}: PlannedPost,
  post: Post,
  publishedAt: string,
): Promise<void> {
  const network = {business: stack.instagram, x: stack.x, personal: null}[
    account
  ];
  const live = await network?.seedPost(accounts[account].externalId, {
    caption,
    images: await Promise.all(
      slides.flatMap(label =>
        label === VIDEO_LABEL ? [] : drawPhoto(pictures[label]),
      ),
    ),
    publishedAt: new Date(publishedAt),
  });
  const outcome = live
    ? {externalPostId: live.id, permalink: live.permalink}
    : {handledBy: post.authorId, handledAt: publishedAt};
  await stack.services.db.transaction(async tx =>
    savePost(tx, post.authorId, await lockPost(tx, post.workspaceId, post.id), {
      ...outcome,
      status: 'published',
      publishedAt,
    }),
  );
}

export async function seedPost(
  demo: Demo,
  planned: PlannedPost,
  scheduledAt = plannedTime(planned, demo.workspace),
): Promise<Post> {
  const isPast = scheduledAt !== null && scheduledAt < fromNow();
  const post = await demo.owner.call('createPost', {
    workspaceId: demo.workspace.id,
    accountId: demo.accounts[planned.account].id,
    mediaIds: planned.slides.flatMap(label => demo.mediaIds.get(label) ?? []),
    caption: planned.caption,
    note: planned.note,
    scheduledAt,
    status: scheduledAt && !isPast ? 'scheduled' : 'draft',
  });
  if (isPast) {
    await backdate(demo, planned, post, scheduledAt);
  }
  return post;
}
