import {randomUUID} from 'node:crypto';
import {DAY_MS, fromNow, type EndpointName} from '@ninefold/core';
import type {PostRow} from '../../../server/src/db/schema/posts';
import type {Scene} from './scene';

export const callers = [
  'stranger',
  'outsider',
  'member',
  'approver',
  'owner',
] as const;

type Answer = 'ok' | number;
type Input = (scene: Scene, callerId: string) => object | Promise<object>;

// What each of `callers` gets. The outsider owns another workspace.
const anyone = (answer: Answer = 'ok'): Answer[] => Array(5).fill(answer);
const signedIn = (answer: Answer = 'ok'): Answer[] => [
  401,
  ...Array(4).fill(answer),
];
const members: Answer[] = [401, 404, 'ok', 'ok', 'ok'];
const approvers: Answer[] = [401, 404, 403, 'ok', 'ok'];
const owner: Answer[] = [401, 404, 403, 403, 'ok'];

const newEmail = () => `${randomUUID()}@ninefold.test`;
const guess = () => ({
  email: newEmail(),
  password: 'not the password',
  code: 'ABCD2345',
  ticket: 'none',
});
const nothing = () => ({});
const workspace =
  (rest = {}): Input =>
  ({workspaceId}) => ({workspaceId, ...rest});
const account =
  (rest = {}): Input =>
  ({accountId}) => ({accountId, ...rest});
const post =
  (state: Partial<PostRow> = {}, rest = {}): Input =>
  async scene => ({postId: await scene.post(state), ...rest});
const twoPosts: Input = async scene => ({
  postIds: [await scene.post(), await scene.post()],
});
const newPost: Input = ({workspaceId, accountId}) => ({
  workspaceId,
  accountId,
  posts: [{accountId}],
});

const notified = {
  status: 'notified',
  scheduledAt: fromNow(),
  notifiedAt: fromNow(),
} as const;
const unconfirmed = {status: 'failed', errorCode: 'unconfirmed'} as const;

export async function invite({owner: sender, workspaceId}: Scene) {
  return (await sender.call('sendInvite', {workspaceId, email: newEmail()})).id;
}

export const rows: Record<EndpointName, [Answer[], Input]> = {
  signUp: [anyone(), guess],
  signIn: [anyone(401), guess],
  signOut: [signedIn(), nothing],
  requestPasswordReset: [anyone(), guess],
  resetPassword: [anyone(400), guess],
  getMe: [signedIn(), nothing],
  changeMe: [signedIn(), () => ({displayName: 'Editor'})],
  deleteMe: [signedIn(400), guess],

  listWorkspaces: [signedIn(), nothing],
  createWorkspace: [signedIn(), () => ({name: 'Second', timezone: 'UTC'})],
  changeWorkspace: [owner, workspace({name: 'Renamed'})],
  handOverWorkspace: [
    owner,
    ({workspaceId, memberId}) => ({workspaceId, userId: memberId}),
  ],
  deleteWorkspace: [owner, workspace()],
  listMembers: [members, workspace()],
  removeMember: [
    owner,
    ({workspaceId, memberId}) => ({workspaceId, userId: memberId}),
  ],
  leaveWorkspace: [[401, 404, 'ok', 'ok', 409], workspace()],
  listInvites: [owner, workspace()],
  sendInvite: [owner, workspace({email: newEmail()})],
  revokeInvite: [
    owner,
    async scene => ({
      workspaceId: scene.workspaceId,
      inviteId: await invite(scene),
    }),
  ],
  previewInvite: [anyone(404), guess],
  acceptInvite: [signedIn(404), guess],

  listNetworks: [signedIn(), nothing],
  listAccounts: [members, workspace()],
  addAccount: [
    owner,
    workspace({network: 'photo', kind: 'personal', handle: 'harbor.daily'}),
  ],
  beginConnection: [owner, workspace({network: 'photo'})],
  completeConnection: [signedIn(404), guess],
  replaceToken: [approvers, ({accountId, grant}) => ({accountId, ...grant})],
  setApprovers: [owner, account({approverIds: []})],
  countAccountPosts: [members, account()],
  removeAccount: [owner, account()],

  listMedia: [members, workspace()],
  uploadMedia: [members, workspace()],
  labelMedia: [members, ({mediaId}) => ({mediaId, label: 'Cup'})],
  deleteMedia: [members, ({mediaId}) => ({mediaId})],

  listPosts: [members, workspace()],
  createPost: [members, newPost],
  createPosts: [members, newPost],
  getPost: [members, post()],
  updatePost: [members, post({}, {caption: 'Edited'})],
  deletePost: [members, post()],
  publishPost: [members, post()],

  stopPost: [
    members,
    post({status: 'publishing', nextAttemptAt: fromNow(DAY_MS)}),
  ],
  confirmPostLive: [members, post(unconfirmed)],
  tryPostAgain: [members, post(unconfirmed)],
  listPostHistory: [members, post()],
  reschedulePosts: [
    members,
    async scene => ({
      workspaceId: scene.workspaceId,
      posts: [
        {
          id: await scene.post({status: 'failed'}),
          scheduledAt: fromNow(DAY_MS),
        },
      ],
    }),
  ],

  swapPosts: [members, twoPosts],
  insertPost: [members, twoPosts],
  scheduleDrafts: [
    members,
    async scene => ({
      postIds: [await scene.post({status: 'draft', scheduledAt: null})],
    }),
  ],
  listProfilePosts: [members, account()],
  refreshProfile: [members, account()],

  registerDevice: [
    signedIn(),
    () => ({pushToken: randomUUID(), platform: 'ios'}),
  ],
  forgetDevice: [signedIn(), nothing],
  sendTestPush: [signedIn(), nothing],
  claimPost: [approvers, post(notified)],
  markPosted: [approvers, post(notified)],
  skipPost: [approvers, post(notified)],
  snoozePost: [approvers, post(notified, {minutes: 10})],
  reopenPost: [
    approvers,
    (scene, handledBy) =>
      post({...notified, status: 'skipped', handledBy, handledAt: fromNow()})(
        scene,
        handledBy,
      ),
  ],
};

/** Routes that take no session. Each is guarded by a signature or a ticket, or holds nothing private. */
export const openRoutes: Record<string, [path: string, answer: number]> = {
  'GET /healthz': ['/healthz', 200],
  'GET /files/*key': [`/files/${randomUUID()}/${randomUUID()}.jpg`, 403],
  'GET /networks/instagram/callback': [
    '/networks/instagram/callback?state=none&code=none',
    400,
  ],
  'GET /networks/x/callback': [
    '/networks/x/callback?state=none&code=none',
    400,
  ],
  'POST /networks/instagram/deauthorize': [
    '/networks/instagram/deauthorize',
    400,
  ],
  'POST /networks/instagram/data-deletion': [
    '/networks/instagram/data-deletion',
    400,
  ],
  'GET /networks/instagram/data-deletion/:code': [
    '/networks/instagram/data-deletion/0',
    404,
  ],
};
