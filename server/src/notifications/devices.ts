import {and, desc, eq, gt, inArray} from 'drizzle-orm';
import type {Device, ParsedInputOf} from '@ninefold/core';
import type {Caller} from '../auth/sessions';
import {now} from '../db/columns';
import {theRow, type Queryable} from '../db/database';
import {devices} from '../db/schema/devices';
import {sessions} from '../db/schema/people';

/** A phone's token changes now and then, and not every gateway reports the old one dead. */
const TOKENS_KEPT_PER_SESSION = 10;

export async function registerDevice(
  tx: Queryable,
  {userId, sessionId}: Caller,
  {pushToken, platform}: ParsedInputOf<'registerDevice'>,
): Promise<Device> {
  const device = theRow(
    await tx
      .insert(devices)
      .values({sessionId, pushToken, platform})
      .onConflictDoUpdate({
        target: devices.pushToken,
        set: {sessionId, platform, lastSeen: now},
      })
      .returning(),
  );
  const oldest = tx
    .select({id: devices.id})
    .from(devices)
    .where(eq(devices.sessionId, sessionId))
    .orderBy(desc(devices.lastSeen))
    .offset(TOKENS_KEPT_PER_SESSION);
  await tx.delete(devices).where(inArray(devices.id, oldest));
  return {...device, userId};
}

export async function forgetDevice(
  tx: Queryable,
  {sessionId}: Caller,
): Promise<void> {
  await tx.delete(devices).where(eq(devices.sessionId, sessionId));
}

export async function dropDevices(db: Queryable, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await db.delete(devices).where(inArray(devices.id, ids));
  }
}

export async function findDevices(
  db: Queryable,
  userIds: string[],
): Promise<(Device & {sessionId: string})[]> {
  const rows = await db
    .select({device: devices, userId: sessions.userId})
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .where(and(inArray(sessions.userId, userIds), gt(sessions.expiresAt, now)));
  return rows.map(({device, userId}) => ({...device, userId}));
}
