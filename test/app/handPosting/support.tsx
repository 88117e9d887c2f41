import {fromNow, reminderFor, type InputOf, type Post} from '@ninefold/core';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../app/App';
import {createLocalPush} from '../../../dev/app/localPush';
import {createFakePlatform} from '../support/fakePlatform';
import {createFakeTeam} from '../support/fakeTeam';

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** The last match is the one in front. */
export async function press(name: string | RegExp) {
  fireEvent.press(screen.getAllByText(name).at(-1)!);
  await pass();
}

/** The Owner approves a personal account. It is 10:00 in Lisbon. */
export async function createApproverTeam() {
  jest.useFakeTimers({now: new Date('2027-01-13T10:00:00Z')});
  const team = await createFakeTeam();
  const {call, api} = team;

  async function addApprovedAccount(workspaceId: string, handle: string) {
    const {id} = await call('addAccount', {
      workspaceId,
      network: 'photo',
      kind: 'personal',
      handle,
    });
    return call('setApprovers', {
      accountId: id,
      approverIds: [team.session.user.id],
    });
  }
  const personal = await addApprovedAccount(team.workspaceId, 'harbor.daily');
  const addHandPost = (post: Partial<InputOf<'createPost'>> = {}) =>
    team.addPost({accountId: personal.id, ...post});
  const reminderOf = (post: Post) =>
    reminderFor(post, personal, post.scheduledAt!);

  type DeviceOptions = Parameters<typeof team.startDevice>[0];

  async function startPhone(options?: DeviceOptions) {
    const phone = await team.startDevice(options);
    await pass();
    return phone;
  }

  async function openApp(
    options?: DeviceOptions,
    tapped?: Record<string, string>,
  ) {
    const phone = await startPhone(options);
    if (tapped) {
      phone.device.tapNotification(tapped);
    }
    render(<App runtime={phone.runtime} />);
    await pass();
    return phone;
  }

  return {
    ...team,
    personal,
    addHandPost,
    reminderOf,
    startPhone,
    push: createLocalPush(createFakePlatform().storage),
    read: ({id}: Post) => api.data.posts.find(post => post.id === id)!,
    async addDuePost(post?: Partial<InputOf<'createPost'>>) {
      const due = {
        status: 'notified',
        scheduledAt: fromNow(),
        notifiedAt: fromNow(),
      } as const;
      return {...team.changePost(await addHandPost(post), due)};
    },
    async addPostElsewhere() {
      const {id: workspaceId} = await call('createWorkspace', {
        name: 'Tokyo',
        timezone: 'Asia/Tokyo',
      });
      const account = await addApprovedAccount(workspaceId, 'harbor.tokyo');
      const mediaIds = [team.addMedia({workspaceId}).id];
      return team.addPost({workspaceId, accountId: account.id, mediaIds});
    },
    /** What the server does at the due time, but for the push. */
    notify(post: Post) {
      team.changePost(post, {status: 'notified', notifiedAt: fromNow()});
      api.announce({type: 'alert', message: reminderOf(post)});
    },
    openApp,
    openByTap: (data: Record<string, string>, options?: DeviceOptions) =>
      openApp(options, data),
  };
}

export type ApproverTeam = Awaited<ReturnType<typeof createApproverTeam>>;
