import {randomUUID} from 'node:crypto';
import {
  fromNow,
  HOUR_MS,
  type InputOf,
  type SocialAccount,
} from '@ninefold/core';
import {createClient} from '../../dev/client';
import {connectX} from '../../dev/connectX';
import {drawPhoto, nthArtwork, type Artwork} from '../../dev/pictures/artwork';
import type {Stack, Surroundings} from '../../dev/scratchStack';
import {memberships} from '../../server/src/db/schema/people';

export const PASSWORD = 'long enough password';

const unique = () => randomUUID().slice(0, 8);

export async function signUp({url}: {url: string}, displayName = 'Owner') {
  const email = `${displayName.toLowerCase().replace(/\W/g, '')}-${unique()}@ninefold.test`;
  const session = await createClient(url).call('signUp', {
    email,
    password: PASSWORD,
    displayName,
  });
  return {...session, ...createClient(url, session.token)};
}

export type Person = Awaited<ReturnType<typeof signUp>>;

/** A new Owner with a workspace, and short ways to fill it. */
export async function createTeam(
  stack: Surroundings,
  timezone = 'Europe/Lisbon',
) {
  const owner = await signUp(stack);
  const workspace = await owner.call('createWorkspace', {
    name: 'Harbor Coffee',
    timezone,
  });
  const workspaceId = workspace.id;
  let pictures = 0;

  async function addPhoto({
    label,
    ...artwork
  }: Artwork & {label?: string} = {}) {
    const file = await drawPhoto({
      ...nthArtwork(pictures++),
      width: 400,
      height: 500,
      ...artwork,
    });
    return owner.upload({workspaceId, file, label, name: 'photo.jpg'});
  }

  return {
    owner,
    workspace,
    workspaceId,
    addPhoto,
    async addMember(displayName = 'Member') {
      const member = await signUp(stack, displayName);
      await (stack as Stack).services.db
        .insert(memberships)
        .values({workspaceId, userId: member.user.id, role: 'member'});
      return member;
    },
    addBusiness: (handle = `harbor_${unique()}`) =>
      owner.call('addAccount', {
        workspaceId,
        network: 'photo',
        kind: 'business',
        ...stack.instagram.addAccount({handle}),
      }),
    addX: (handle = `x_${unique()}`) => connectX(owner, workspaceId, handle),
    addPersonal: (handle = 'harbor.daily') =>
      owner.call('addAccount', {
        workspaceId,
        network: 'photo',
        kind: 'personal',
        handle,
      }),
    /** A photo post, scheduled an hour ahead unless told otherwise. */
    async addPost(
      account: Pick<SocialAccount, 'id'>,
      post: Partial<InputOf<'createPost'>> = {},
    ) {
      return owner.call('createPost', {
        workspaceId,
        accountId: account.id,
        caption: `Fresh from the roaster ${unique()}`,
        scheduledAt: fromNow(HOUR_MS),
        status: 'scheduled',
        ...post,
        mediaIds: post.mediaIds ?? [(await addPhoto()).id],
      });
    },
    read: ({id}: {id: string}) => owner.call('getPost', {postId: id}),
  };
}

export type Team = Awaited<ReturnType<typeof createTeam>>;
