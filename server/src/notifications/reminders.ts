import {eq, inArray} from 'drizzle-orm';
import {reminderFor} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {accounts, type AccountRow} from '../db/schema/accounts';
import type {FollowUp} from '../db/schema/handPostingColumns';
import {workspaces} from '../db/schema/people';
import type {PostRow} from '../db/schema/posts';
import type {Alert} from './alert';
import {sendAlerts} from './alertUsers';

export interface Round {
  post: PostRow;
  step: FollowUp;
  at: string;
}

type Team = Pick<AccountRow, 'handle' | 'network' | 'approverIds'> & {
  ownerId: string;
};

function alertsFor({post, step, at}: Round, team: Team): Alert[] {
  const {handle, approverIds, ownerId} = team;
  const reminder = reminderFor(post, team, at);
  const tell = (userIds: string[], by: Alert['by'], title: string): Alert[] =>
    userIds.map(userId => ({userId, by, message: {...reminder, title}}));

  switch (step) {
    case 'remind':
      return approverIds.length > 0
        ? tell(approverIds, 'pushOrMail', reminder.title)
        : tell([ownerId], 'mail', `@${handle} has a post due and no approver`);
    case 'nudge':
      return tell(
        approverIds,
        'pushAndMail',
        post.claimedBy
          ? `Did the post to @${handle} go out?`
          : `Still to post to @${handle}`,
      );
    case 'tellOwner':
      return tell(
        [ownerId],
        'pushAndMail',
        `A post to @${handle} has waited an hour`,
      );
  }
}

/** Tells whoever each round is for, as the accounts' approvers stand now. */
export async function sendReminders(
  tx: Queryable,
  rounds: Round[],
): Promise<void> {
  const {id, handle, network, approverIds} = accounts;
  const teams = await tx
    .select({id, handle, network, approverIds, ownerId: workspaces.ownerId})
    .from(accounts)
    .innerJoin(workspaces, eq(workspaces.id, accounts.workspaceId))
    .where(inArray(id, [...new Set(rounds.map(({post}) => post.accountId))]));
  const teamOf = new Map(teams.map(team => [team.id, team]));
  await sendAlerts(
    tx,
    rounds.flatMap(round => {
      const team = teamOf.get(round.post.accountId);
      return team ? alertsFor(round, team) : [];
    }),
  );
}
