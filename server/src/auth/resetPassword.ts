import {and, eq, gt} from 'drizzle-orm';
import {
  fromNow,
  MINUTE_MS,
  RESET_MINUTES,
  type ApiError,
  type Session,
} from '@ninefold/core';
import {now} from '../db/columns';
import {resetCodes, sessions, users} from '../db/schema/people';
import type {Call} from '../http/route';
import {addJobs} from '../jobs/queue';
import type {Task} from '../jobs/task';
import {announce} from '../live/announce';
import {keyedHash, makeCode} from './codes';
import {fieldRefusal} from './fieldRefusal';
import {hashPassword} from './passwords';
import {countTry, limitGuesses} from './rateLimits';
import {startSession} from './sessions';

// With the queue's growing pauses, the last comes after about half an hour.
const MAIL_ATTEMPTS = 8;

export const mailResetCode: Task<{email: string}> = {
  name: 'mailResetCode',
  async run({db, mailer, settings}, {email}) {
    const [user] = await db.select().from(users).where(eq(users.email, email));
    if (!user) {
      return;
    }
    const code = makeCode();
    // Earlier codes stay good, or a stranger could keep cancelling them by asking again.
    await db.insert(resetCodes).values({
      userId: user.id,
      codeHash: keyedHash(settings, code),
      expiresAt: fromNow(RESET_MINUTES * MINUTE_MS),
    });
    await mailer.send({
      to: email,
      subject: 'Reset your Ninefold password',
      text: [
        'Enter this code in Ninefold to set a new password:',
        code,
        `It works once, for ${RESET_MINUTES} minutes. If you did not ask for it, ignore this e-mail: your password stays as it is.`,
      ].join('\n\n'),
    });
  },
};

/** The job looks the address up, so this call is the same for known and unknown ones. */
export async function requestPasswordReset(
  call: Call<'requestPasswordReset'>,
): Promise<void> {
  await countTry(call, 'resetMail');
  await addJobs(call.db, mailResetCode, [
    {payload: call.input, maxAttempts: MAIL_ATTEMPTS},
  ]);
}

const wrongCode = (): ApiError =>
  fieldRefusal(
    'code',
    400,
    'wrongCode',
    'That code is wrong or has expired. Check it, or send another',
  );

export async function resetPassword(
  call: Call<'resetPassword'>,
): Promise<Session> {
  const {db, settings, input} = call;
  const user = await limitGuesses(call, 'wrongResetCode', async () => {
    const [match] = await db
      .select()
      .from(users)
      .innerJoin(resetCodes, eq(resetCodes.userId, users.id))
      .where(
        and(
          eq(users.email, input.email),
          eq(resetCodes.codeHash, keyedHash(settings, input.code)),
          gt(resetCodes.expiresAt, now),
        ),
      );
    return match?.users;
  });
  if (!user) {
    throw wrongCode();
  }
  const passwordHash = await hashPassword(input.password);
  return call.write(async tx => {
    const spent = await tx
      .delete(resetCodes)
      .where(eq(resetCodes.userId, user.id));
    if (spent.rowCount === 0) {
      throw wrongCode();
    }
    await tx.update(users).set({passwordHash}).where(eq(users.id, user.id));
    await tx.delete(sessions).where(eq(sessions.userId, user.id));
    await announce(tx, {type: 'access', userId: user.id});
    return {user, token: await startSession(tx, user.id)};
  });
}
