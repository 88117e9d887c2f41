import {setTimeout as sleep} from 'node:timers/promises';
import type {SQL} from 'drizzle-orm';
import {posts} from '../../server/src/db/schema/posts';
import type {Stack} from '../scratchStack';

/** Waits until no post meets the condition, or for `limitMs` at most. */
export async function untilNoPost(
  {services: {db}}: Stack,
  condition: SQL | undefined,
  limitMs: number,
): Promise<void> {
  const end = Date.now() + limitMs;
  while (Date.now() < end && (await db.$count(posts, condition)) > 0) {
    await sleep(500);
  }
}
