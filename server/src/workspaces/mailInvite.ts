import {and, eq, gt, isNull} from 'drizzle-orm';
import {INVITE_DAYS} from '@ninefold/core';
import {keyedHash, makeCode} from '../auth/codes';
import {now} from '../db/columns';
import {invites, users, workspaces} from '../db/schema/people';
import type {Task} from '../jobs/task';

export const mailInvite: Task<{id: string; mailingId: string}> = {
  name: 'mailInvite',
  async run({db, mailer, settings}, {id, mailingId}) {
    const code = makeCode();
    const [invite] = await db
      .update(invites)
      .set({codeHash: keyedHash(settings, code)})
      .from(workspaces)
      .innerJoin(users, eq(users.id, workspaces.ownerId))
      .where(
        and(
          eq(invites.id, id),
          eq(invites.mailingId, mailingId),
          eq(invites.workspaceId, workspaces.id),
          isNull(invites.usedBy),
          gt(invites.expiresAt, now),
        ),
      )
      .returning({
        to: invites.email,
        workspace: workspaces.name,
        owner: users.displayName,
      });
    if (!invite) {
      return;
    }
    const {to, workspace, owner} = invite;
    await mailer.send({
      to,
      subject: `Join ${workspace} on Ninefold`,
      text: [
        `${owner} invites you to plan and schedule posts for “${workspace}” on Ninefold.`,
        `Open this link to join:\n${settings.PUBLIC_URL}/app/invite?code=${code}`,
        'Or choose “I have an invite code” in the app, and enter:',
        code,
        `The invite works once, for ${to} only, for ${INVITE_DAYS} days. If you did not expect it, ignore this e-mail.`,
      ].join('\n\n'),
    });
  },
};
