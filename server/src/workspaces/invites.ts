import {randomUUID} from 'node:crypto';
import {and, eq, isNull, type SQL} from 'drizzle-orm';
import {
  DAY_MS,
  fromNow,
  INVITE_DAYS,
  notFound,
  type Invite,
} from '@ninefold/core';
import {fieldRefusal} from '../auth/fieldRefusal';
import {theRow, type Queryable} from '../db/database';
import {invites} from '../db/schema/people';
import {addJobs} from '../jobs/queue';
import {announce} from '../live/announce';
import {mailInvite} from './mailInvite';
import {membersOf, teamChanged} from './members';

const isUnusedIn = (workspaceId: string): SQL | undefined =>
  and(eq(invites.workspaceId, workspaceId), isNull(invites.usedBy));

export function unusedInvites(
  db: Queryable,
  workspaceId: string,
): Promise<Invite[]> {
  return db
    .select()
    .from(invites)
    .where(isUnusedIn(workspaceId))
    .orderBy(invites.email);
}

export async function sendInvite(
  tx: Queryable,
  workspaceId: string,
  email: string,
): Promise<Invite> {
  const mailingId = randomUUID();
  const mailing = {
    mailingId,
    codeHash: null,
    expiresAt: fromNow(INVITE_DAYS * DAY_MS),
  };
  const invite = theRow(
    await tx
      .insert(invites)
      .values({workspaceId, email, ...mailing})
      .onConflictDoUpdate({
        target: [invites.workspaceId, invites.email],
        targetWhere: isNull(invites.usedBy),
        set: mailing,
      })
      .returning(),
  );
  // Asked second, as the write above waits for an acceptance that is under way.
  const members = await membersOf(tx, workspaceId);
  if (members.some(member => member.email === email)) {
    throw fieldRefusal(
      'email',
      409,
      'alreadyMember',
      'That person is already in this workspace',
    );
  }
  await addJobs(tx, mailInvite, [{payload: {id: invite.id, mailingId}}]);
  await announce(tx, teamChanged(workspaceId));
  return invite;
}

export async function revokeInvite(
  tx: Queryable,
  workspaceId: string,
  inviteId: string,
): Promise<void> {
  const revoked = await tx
    .delete(invites)
    .where(and(isUnusedIn(workspaceId), eq(invites.id, inviteId)));
  if (revoked.rowCount === 0) {
    throw notFound('invite');
  }
  await announce(tx, teamChanged(workspaceId));
}
