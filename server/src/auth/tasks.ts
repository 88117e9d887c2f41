import {lt} from 'drizzle-orm';
import {now} from '../db/columns';
import {rateLimits, resetCodes, sessions} from '../db/schema/people';
import type {Task} from '../jobs/task';
import type {Services} from '../services';
import {mailResetCode} from './resetPassword';

export async function forgetExpiredAccess({db}: Services): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(resetCodes).where(lt(resetCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}

export const authTasks: Task<never>[] = [
  mailResetCode,
  {name: 'forgetExpiredAccess', cron: '47 * * * *', run: forgetExpiredAccess},
];
