import {eq} from 'drizzle-orm';
import {ApiError, type Session} from '@ninefold/core';
import {users} from '../db/schema/people';
import type {Call} from '../http/route';
import {fieldRefusal} from './fieldRefusal';
import {hashPassword, withPassword} from './passwords';
import {countTry, limitGuesses} from './rateLimits';
import {startSession} from './sessions';

export async function signUp(call: Call<'signUp'>): Promise<Session> {
  const {email, password, displayName} = call.input;
  await countTry(call, 'signUp');
  const passwordHash = await hashPassword(password);
  return call.write(async tx => {
    const [user] = await tx
      .insert(users)
      .values({
        email,
        passwordHash,
        displayName: displayName || email.replace(/@.*/, ''),
      })
      .onConflictDoNothing()
      .returning();
    if (!user) {
      throw fieldRefusal(
        'email',
        409,
        'emailTaken',
        'That e-mail already has an account. Sign in instead',
      );
    }
    return {user, token: await startSession(tx, user.id)};
  });
}

export async function signIn(call: Call<'signIn'>): Promise<Session> {
  const {db, input} = call;
  const user = await limitGuesses(call, 'wrongSignIn', async () => {
    const [named] = await db
      .select()
      .from(users)
      .where(eq(users.email, input.email));
    return withPassword(named, input.password);
  });
  if (!user) {
    throw new ApiError(401, 'wrongCredentials', 'Wrong e-mail or password');
  }
  return {user, token: await startSession(db, user.id)};
}
