import {hash, verify} from '@node-rs/argon2';
import {eq} from 'drizzle-orm';
import {ApiError} from '@ninefold/core';
import {sessions, users} from '../db/schema/people';
import {route, type Route} from '../http/route';
import {announce} from '../live/announce';
import {startSession} from './sessions';

export const authRoutes: Route[] = [
  route('signUp', async ({db, input: {email, password, displayName}}) => {
    const [user] = await db
      .insert(users)
      .values({
        email,
        displayName: displayName || email.replace(/@.*/, ''),
        passwordHash: await hash(password),
      })
      .onConflictDoNothing()
      .returning();
    if (!user) {
      throw new ApiError(
        409,
        'emailTaken',
        'That e-mail already has an account. Sign in instead',
      );
    }
    return {user, token: await startSession(db, user.id)};
  }),
  route('signIn', async ({db, input}) => {
    const [user] = await db
      .select()
      .from(users)
      .where(eq(users.email, input.email));
    if (!user || !(await verify(user.passwordHash, input.password))) {
      throw new ApiError(401, 'wrongCredentials', 'Wrong e-mail or password');
    }
    return {user, token: await startSession(db, user.id)};
  }),
  route('signOut', ({write, sessionId, userId}) =>
    write(async tx => {
      await tx.delete(sessions).where(eq(sessions.id, sessionId));
      await announce(tx, {type: 'access', userId});
    }),
  ),
];
