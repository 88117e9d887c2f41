import {wholeList} from '@ninefold/core';
import {theRow} from '../db/database';
import {route, type Route} from '../http/route';
import {deletePost, postNow, updatePost} from './changePost';
import {createPosts} from './createPosts';
import {findPost} from './findPosts';
import {listPosts} from './listPosts';
import {toPost} from './toPost';

export const postRoutes: Route[] = [
  route('listPosts', async ({db, links, input}) => {
    const page = await listPosts(db, input);
    return {...page, items: page.items.map(row => toPost(links, row))};
  }),
  route('getPost', async ({db, links, input}) =>
    toPost(links, await findPost(db, input.postId)),
  ),
  route('createPost', call =>
    call.write(async tx =>
      toPost(call.links, theRow(await createPosts(tx, call, [call.input]))),
    ),
  ),
  route('createPosts', call =>
    call.write(async tx => {
      const rows = await createPosts(tx, call, call.input.posts);
      return wholeList(rows.map(row => toPost(call.links, row)));
    }),
  ),
  route('updatePost', call =>
    call.write(async tx => {
      const {row, overwritten} = await updatePost(tx, call, call.input);
      return {...toPost(call.links, row), overwritten};
    }),
  ),
  route('publishPost', call =>
    call.write(async tx =>
      toPost(call.links, await postNow(tx, call, call.input.postId)),
    ),
  ),
  route('deletePost', call =>
    call.write(tx => deletePost(tx, call, call.input)),
  ),
];
