import {fromNow, HOUR_MS} from '@ninefold/core';
import {memberships, users} from '../../server/src/db/schema/people';
import {bringForward} from '../bringForward';
import {createClient} from '../client';
import {connectX} from '../connectX';
import type {Stack} from '../scratchStack';
import {logins} from './logins';
import {plan, waitingPost} from './plan';
import {seedLibrary, seedOlderFeed} from './seedPictures';
import {seedPost} from './seedPost';

const HANDLE = 'harborcoffee';

/** Fills an empty database with a workspace to look around in. */
export async function seedDemo(stack: Stack): Promise<void> {
  const {url, services, instagram} = stack;
  if ((await services.db.$count(users)) > 0) {
    return;
  }
  console.log('Drawing the demo workspace…');
  const {token, user} = await createClient(url).call('signUp', logins.owner);
  const {user: member} = await createClient(url).call('signUp', logins.member);
  const owner = createClient(url, token);
  const workspace = await owner.call('createWorkspace', {
    name: 'Harbor Coffee',
    timezone: 'Europe/Lisbon',
  });
  const workspaceId = workspace.id;
  await services.db
    .insert(memberships)
    .values({workspaceId, userId: member.id, role: 'member'});

  const grant = instagram.addAccount({handle: HANDLE});
  await seedOlderFeed(instagram, HANDLE);
  const onInstagram = {workspaceId, network: 'photo'} as const;
  const accounts = {
    business: await owner.call('addAccount', {
      ...onInstagram,
      kind: 'business',
      ...grant,
    }),
    personal: await owner.call('addAccount', {
      ...onInstagram,
      kind: 'personal',
      handle: 'harbor.daily',
    }),
    x: await connectX(owner, workspaceId, HANDLE),
  };
  await owner.call('setApprovers', {
    accountId: accounts.business.id,
    approverIds: [user.id],
  });
  await owner.call('setApprovers', {
    accountId: accounts.personal.id,
    approverIds: [user.id, member.id],
  });

  const demo = {
    stack,
    owner,
    workspace,
    accounts,
    mediaIds: await seedLibrary(owner, workspaceId),
  };
  for (const planned of plan) {
    await seedPost(demo, planned);
  }
  await bringForward(services, [
    await seedPost(demo, waitingPost, fromNow(HOUR_MS)),
  ]);
}
