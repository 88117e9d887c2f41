import {once} from 'node:events';
import {eq, inArray} from 'drizzle-orm';
import express from 'express';
import {accounts} from '../../server/src/db/schema/accounts';
import {posts} from '../../server/src/db/schema/posts';
import {findPost} from '../../server/src/posts/findPosts';
import {bringForward} from '../bringForward';
import {followUpNow} from '../followUpNow';
import type {Stack} from '../scratchStack';
import {consolePage} from './page';

const COMING_POSTS_SHOWN = 40;

/** The page that shows what the stand-ins received, with switches for trying faults. */
export async function startConsole(
  stack: Stack,
  host: string,
  port: number,
): Promise<void> {
  const {services, instagram, x} = stack;
  const switches: Record<string, (target: string) => unknown> = {
    'instagram/expire': instagram.expireToken,
    'x/expire': x.expireToken,
    'instagram/fail': externalId =>
      instagram.failNext({externalId, call: 'publish', error: 'unavailable'}),
    'x/fail': externalId =>
      x.failNext({externalId, call: 'publish', error: 'unavailable'}),
    nudge: async id => followUpNow(services, await findPost(services.db, id)),
    due: async id => bringForward(services, [await findPost(services.db, id)]),
  };

  const app = express();
  app.use(express.urlencoded());
  app.get('/console.css', (_request, response) =>
    response.sendFile('console.css', {root: import.meta.dirname}),
  );
  app.get('/', async (request, response) => {
    const coming = await services.db
      .select({post: posts, handle: accounts.handle})
      .from(posts)
      .innerJoin(accounts, eq(accounts.id, posts.accountId))
      .where(inArray(posts.status, ['scheduled', 'notified']))
      .orderBy(posts.scheduledAt)
      .limit(COMING_POSTS_SHOWN);
    response.send(
      consolePage(stack, coming, String(request.query.done ?? '')).markup,
    );
  });
  for (const [path, flip] of Object.entries(switches)) {
    app.post(`/${path}`, async (request, response) => {
      const {target, done} = request.body as {target: string; done: string};
      await flip(target);
      response.redirect(303, `/?${new URLSearchParams({done})}`);
    });
  }
  await once(app.listen(port, host), 'listening');
}
