import {lt} from 'drizzle-orm';
import {DAY_MS, fromNow} from '@ninefold/core';
import {invites} from '../db/schema/people';
import type {Task} from '../jobs/task';
import type {Services} from '../services';
import {mailInvite} from './mailInvite';

// Until then the Owner still sees an expired invite, and can resend it.
const KEEP_EXPIRED_MS = 30 * DAY_MS;

export async function forgetOldInvites({db}: Services): Promise<void> {
  await db
    .delete(invites)
    .where(lt(invites.expiresAt, fromNow(-KEEP_EXPIRED_MS)));
}

export const workspaceTasks: Task<never>[] = [
  mailInvite,
  {name: 'forgetOldInvites', cron: '23 3 * * *', run: forgetOldInvites},
];
