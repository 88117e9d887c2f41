import {and, eq, gt, isNull, type SQL} from 'drizzle-orm';
import {ApiError, type InvitePreview, type Workspace} from '@ninefold/core';
import type {Limited} from '../auth/allowances';
import {keyedHash} from '../auth/codes';
import {fieldRefusal} from '../auth/fieldRefusal';
import {readUser} from '../auth/me';
import {limitGuesses} from '../auth/rateLimits';
import {now} from '../db/columns';
import {invites, workspaces} from '../db/schema/people';
import type {Call} from '../http/route';
import {addMember} from './members';

type CodeCall = Call<'previewInvite'> | Call<'acceptInvite'>;

const isOpenedBy = ({settings, input}: CodeCall): SQL | undefined =>
  and(
    eq(invites.codeHash, keyedHash(settings, input.code)),
    isNull(invites.usedBy),
    gt(invites.expiresAt, now),
  );

const noSuchInvite = (): ApiError =>
  fieldRefusal(
    'code',
    404,
    'wrongCode',
    'That code is wrong, used or expired. Check the newest invite e-mail, or ask the Owner to resend it',
  );

async function findInvite(
  call: CodeCall,
  what: Limited,
): Promise<{email: string; workspace: Workspace}> {
  const invite = await limitGuesses(call, what, async () => {
    const [match] = await call.db
      .select({email: invites.email, workspace: workspaces})
      .from(invites)
      .innerJoin(workspaces, eq(workspaces.id, invites.workspaceId))
      .where(isOpenedBy(call));
    return match;
  });
  if (!invite) {
    throw noSuchInvite();
  }
  return invite;
}

export async function previewInvite(
  call: Call<'previewInvite'>,
): Promise<InvitePreview> {
  const {email, workspace} = await findInvite(call, 'wrongInvitePreview');
  return {email, workspaceName: workspace.name};
}

export async function acceptInvite(
  call: Call<'acceptInvite'>,
): Promise<Workspace> {
  const {email, workspace} = await findInvite(call, 'wrongInviteCode');
  const user = await readUser(call.db, call.userId);
  if (user.email !== email) {
    throw new ApiError(
      403,
      'wrongAddress',
      'This invite is for another e-mail address. Sign in with that one',
    );
  }
  return call.write(async tx => {
    const spent = await tx
      .update(invites)
      .set({usedBy: user.id})
      .where(isOpenedBy(call));
    if (spent.rowCount === 0) {
      throw noSuchInvite();
    }
    await addMember(tx, workspace.id, user.id, 'member');
    return workspace;
  });
}
