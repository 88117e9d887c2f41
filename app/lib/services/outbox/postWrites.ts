import {editableFields, pickFields, type Post} from '@ninefold/core';
import type {Write} from '../../store/outbox';

/** The write that creates these posts of one workspace, all or none. */
export function creating(
  workspaceId: string,
  posts: Post[],
): Write<'createPosts'> {
  return {
    name: 'createPosts',
    input: {
      workspaceId,
      posts: posts.map(post => ({
        ...pickFields(post, editableFields),
        id: post.id,
        accountId: post.accountId,
        status: post.status === 'scheduled' ? 'scheduled' : 'draft',
      })),
    },
    patches: Object.fromEntries(posts.map(({id}) => [id, {}])),
    typed: posts,
  };
}

const isPost = (value: unknown): value is Post =>
  'publishMode' in Object(value);

/** The posts in a write's answer, which is one post, a list or nothing. */
export function postsIn(output: unknown): Post[] {
  const {items = [output]}: {items?: unknown[]} = Object(output);
  return items.filter(isPost);
}

export function deletedBy({patches}: Write): string[] {
  return Object.keys(patches).filter(id => patches[id] === null);
}
