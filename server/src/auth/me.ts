import {eq} from 'drizzle-orm';
import {ApiError, type User} from '@ninefold/core';
import {theRow, type Queryable} from '../db/database';
import {users} from '../db/schema/people';
import type {Call} from '../http/route';
import {announce} from '../live/announce';
import {endMembership, teamChanged} from '../workspaces/members';
import {workspacesOf} from '../workspaces/workspaces';
import {fieldRefusal} from './fieldRefusal';
import {withPassword} from './passwords';
import {limitGuesses} from './rateLimits';

export async function readUser(
  db: Queryable,
  userId: string,
): Promise<typeof users.$inferSelect> {
  return theRow(await db.select().from(users).where(eq(users.id, userId)));
}

export async function renameUser(
  tx: Queryable,
  userId: string,
  displayName: string,
): Promise<User> {
  const user = theRow(
    await tx
      .update(users)
      .set({displayName})
      .where(eq(users.id, userId))
      .returning(),
  );
  const joined = await workspacesOf(tx, userId);
  await announce(tx, ...joined.map(({id}) => teamChanged(id)));
  return user;
}

export async function deleteMe(call: Call<'deleteMe'>): Promise<void> {
  const {db, userId, input} = call;
  const user = await limitGuesses(call, 'wrongPassword', async () =>
    withPassword(await readUser(db, userId), input.password),
  );
  if (!user) {
    throw fieldRefusal(
      'password',
      400,
      'wrongPassword',
      'That is not your password',
    );
  }
  await call.write(async tx => {
    // Locked, so that they neither join nor are handed a workspace meanwhile.
    await tx.select().from(users).where(eq(users.id, userId)).for('update');
    const joined = await workspacesOf(tx, userId);
    const owned = joined.filter(({ownerId}) => ownerId === userId);
    if (owned.length > 0) {
      const names = owned.map(({name}) => name).join(', ');
      throw new ApiError(
        409,
        'stillOwner',
        `First hand over or delete each workspace that you own: ${names}`,
      );
    }
    for (const {id} of joined) {
      await endMembership(tx, id, userId);
    }
    await tx.delete(users).where(eq(users.id, userId));
    await announce(tx, {type: 'access', userId});
  });
}
