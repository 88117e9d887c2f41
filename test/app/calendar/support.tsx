import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../../app/App';
import {openLink} from '../../../app/components/navigation/navigationRef';
import type {Runtime} from '../../../app/lib/services/runtime';
import {createFakeTeam} from '../support/fakeTeam';

type Team = Awaited<ReturnType<typeof createFakeTeam>>;
export let team: Team;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-13T10:00:00Z')});
  team = await createFakeTeam();
});

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function show(runtime: Runtime, link?: string) {
  render(<App runtime={runtime} />);
  await pass();
  if (link) {
    act(() => openLink(link));
    await pass();
  }
}

export async function start(
  link?: string,
  options?: Parameters<Team['startDevice']>[0],
) {
  const device = await team.startDevice(options);
  await show(device.runtime, link);
  return device;
}

/** The screens start afresh, with what the store holds. */
export async function restart(runtime: Runtime, link: string) {
  screen.unmount();
  await show(runtime, link);
}

/** The last match is the one in front. */
export async function press(name: string | RegExp) {
  const matches = [
    ...screen.queryAllByLabelText(name),
    ...screen.queryAllByText(name),
  ];
  fireEvent.press(matches.at(-1) ?? screen.getByText(name));
  await pass();
}

export const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
export const expectShown = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();
export const expectValue = (label: string, value: string) =>
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
export const saved = () => team.api.data.posts;
export const addPersonal = () =>
  team.call('addAccount', {
    workspaceId: team.workspaceId,
    network: 'photo',
    kind: 'personal',
    handle: 'harbor.daily',
  });
