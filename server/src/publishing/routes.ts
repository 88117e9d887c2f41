import {wholeList} from '@ninefold/core';
import {route, type Route} from '../http/route';
import {toPost} from '../posts/toPost';
import {readHistory} from './history';
import {
  confirmPostLive,
  reschedulePosts,
  stopPost,
  tryPostAgain,
} from './settlePost';

function actionRoute(
  name: 'stopPost' | 'confirmPostLive' | 'tryPostAgain',
  act: typeof stopPost,
): Route {
  return route(name, call =>
    call.write(async tx =>
      toPost(call.links, await act(tx, call, call.input.postId)),
    ),
  );
}

export const publishingRoutes: Route[] = [
  actionRoute('stopPost', stopPost),
  actionRoute('confirmPostLive', confirmPostLive),
  actionRoute('tryPostAgain', tryPostAgain),
  route('listPostHistory', async ({db, input}) =>
    wholeList(await readHistory(db, input.postId)),
  ),
  route('reschedulePosts', call =>
    call.write(async tx => {
      const rows = await reschedulePosts(tx, call, call.input.posts);
      return wholeList(rows.map(row => toPost(call.links, row)));
    }),
  ),
];
