import {randomUUID} from 'node:crypto';
import {sql} from 'drizzle-orm';
import {expect} from 'vitest';
import type {InputOf} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import type {Client} from '../../../dev/client';
import type {Stack} from '../../../dev/scratchStack';
import {createTeam, type Person} from '../../support/team';

export async function addDevice(person: Client, platform = 'android') {
  const pushToken = `token-${randomUUID()}`;
  await person.call('registerDevice', {pushToken, platform});
  return pushToken;
}

/** A personal account with one approver, who is not the Owner. */
export async function createHandTeam(stack: Stack) {
  const team = await createTeam(stack);
  const approver = await team.addMember('Approver');
  const account = await team.addPersonal();
  const mediaIds = [(await team.addPhoto()).id];
  const approve = (people: Person[], accountId = account.id) =>
    team.owner.call('setApprovers', {
      accountId,
      approverIds: people.map(({user}) => user.id),
    });
  await approve([approver]);

  /** Once no push or mail is on its way, what has not arrived never will. */
  const allSent = () =>
    expect
      .poll(async () => {
        const {rowCount} = await stack.services.db.execute(sql`
          select from graphile_worker.jobs
          where task_identifier in ('deliverAlerts', 'sendMail')
            or (task_identifier = 'followUpPosts' and run_at <= now())`);
        return rowCount;
      })
      .toBe(0);

  return {
    ...team,
    approver,
    account,
    approve,
    allSent,
    async addDuePost(fields: Partial<InputOf<'createPost'>> = {}) {
      const post = await team.addPost(account, {mediaIds, ...fields});
      await bringForward(stack.services, [post]);
      await expect
        .poll(async () => (await team.read(post)).status)
        .toBe('notified');
      return team.read(post);
    },
    async pushesTo(token: string) {
      await allSent();
      return stack.push.received(token).map(({message}) => message);
    },
    async mailsTo({user}: Person) {
      await allSent();
      return stack.mail.received(user.email);
    },
  };
}
