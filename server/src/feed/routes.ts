import {wholeList, type List, type MoveKind, type Post} from '@ninefold/core';
import type {PostRow} from '../db/schema/posts';
import {route, type Route} from '../http/route';
import {toPost} from '../posts/toPost';
import type {Services} from '../services';
import {refreshProfile} from './importing/refreshProfile';
import {listProfilePosts} from './listProfilePosts';
import {movePosts} from './movePosts';
import {scheduleDrafts} from './scheduleDrafts';

const asList = ({links}: Services, rows: PostRow[]): List<Post> =>
  wholeList(rows.map(row => toPost(links, row)));

const moveRoute = (name: 'swapPosts' | 'insertPost', kind: MoveKind): Route =>
  route(name, call =>
    call.write(async tx =>
      asList(call, await movePosts(tx, call, {...call.input, kind})),
    ),
  );

export const feedRoutes: Route[] = [
  moveRoute('swapPosts', 'swap'),
  moveRoute('insertPost', 'insert'),
  route('scheduleDrafts', call =>
    call.write(async tx =>
      asList(call, await scheduleDrafts(tx, call, call.input)),
    ),
  ),
  route('listProfilePosts', listProfilePosts),
  route('refreshProfile', refreshProfile),
];
