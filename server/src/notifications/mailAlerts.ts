import {inArray} from 'drizzle-orm';
import {pathFor} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {users} from '../db/schema/people';
import {queueMail} from '../mail/queueMail';
import type {Alert} from './alert';

/** One e-mail to each person, with a link for each of their alerts. */
export async function mailAlerts(
  tx: Queryable,
  publicUrl: string,
  alerts: Alert[],
): Promise<void> {
  const userIds = alerts.map(({userId}) => userId);
  const people = await tx
    .select({id: users.id, email: users.email})
    .from(users)
    .where(inArray(users.id, userIds));
  const mails = people.map(({id, email}) => {
    const messages = alerts
      .filter(({userId}) => userId === id)
      .map(({message}) => message);
    const more =
      messages.length > 1 ? ` (and ${messages.length - 1} more)` : '';
    const parts = messages.map(
      message =>
        `${message.title}\n${message.body}\n\nOpen it in Ninefold:\n${publicUrl}/app/${pathFor(message)}\n`,
    );
    return {
      to: email,
      subject: `${messages[0]?.title}${more}`,
      text: parts.join('\n\n'),
    };
  });
  await queueMail(tx, mails);
}
