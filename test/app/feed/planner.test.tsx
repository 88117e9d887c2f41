import {DAY_MS, fromNow, MINUTE_MS, type Post} from '@ninefold/core';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {GestureStateManager} from 'react-native-gesture-handler';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {App} from '../../../app/App';
import {openLink} from '../../../app/components/navigation/navigationRef';
import {createFakeTeam} from '../support/fakeTeam';

// Nothing is laid out under Jest, so the list is told a phone's sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({width: 360, height: 600}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 360, height: 0}),
  measureItemLayout: () => ({x: 0, y: 0, width: 120, height: 160}),
}));

let team: Awaited<ReturnType<typeof createFakeTeam>>;
let early: Post;
let late: Post;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2027-01-13T09:00:00Z')});
  team = await createFakeTeam();
  early = await team.addPost({scheduledAt: '2027-01-13T10:00:00Z'});
  late = await team.addPost({scheduledAt: '2027-01-13T14:00:00Z'});
});

const pass = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));
const tile = ({id}: Post) => screen.getByTestId(`tile-${id}`);
const lifted = () =>
  screen.queryByTestId('lifted-tile', {includeHiddenElements: true});
const slot = (index: number) => ({
  x: 60 + 120 * (index % 3),
  y: 80 + 160 * Math.floor(index / 3),
});
const saved = ({id}: Post) => team.api.data.posts.find(post => post.id === id);
const callsTo = (name: string) =>
  team.api.calls.filter(call => call.name === name);

async function openFeed(stored?: Map<string, string>) {
  const device = await team.startDevice({stored});
  render(<App runtime={device.runtime} />);
  await pass();
  act(() => openLink('feed'));
  await pass();
  return device;
}

function hold(from: number, over: number) {
  const finger = createGestureController('feed-drag');
  act(() => finger.begin(slot(from)));
  act(() => finger.activate(slot(from)));
  act(() => finger.update(slot(over)));
  return finger;
}

async function drag(from: number, to: number) {
  const finger = hold(from, to);
  await act(async () => finger.end(slot(to)));
  await pass();
}

async function press(name: string) {
  fireEvent.press(screen.getByText(name));
  await pass();
}

test('a held tile shows its new time, and swaps before the server has answered', async () => {
  await openFeed();
  team.api.failNext('swapPosts', {delayMs: 2000});
  const finger = hold(1, 0);
  expect(lifted()).toHaveTextContent('Today · 14:00');
  await act(async () => finger.end(slot(0)));
  expect(tile(early)).toHaveTextContent('Today · 14:00');
  expect(saved(early)).toEqual(early);
  await pass(2000);
  expect(saved(early)?.scheduledAt).toBe(late.scheduledAt);
  expect(lifted()).toBeNull();
});

test("Android's Back, and a gesture that the system takes away, move nothing", async () => {
  const {device} = await openFeed();
  const first = hold(1, 0);
  act(device.cancelDrag);
  await act(async () => first.end(slot(0)));
  const second = hold(1, 0);
  await act(async () => second.cancel(slot(0)));
  await pass();
  expect(lifted()).toBeNull();
  expect(callsTo('swapPosts')).toEqual([]);
});

test('a post is unscheduled only after a question, and the draft in its slot is offered Schedule', async () => {
  const draft = await team.addPost({status: 'draft', scheduledAt: null});
  await openFeed();
  await drag(0, 1);
  await press('Cancel');
  expect(saved(late)).toEqual(late);

  await drag(0, 1);
  await press('Move anyway');
  expect(saved(late)).toMatchObject({status: 'draft', scheduledAt: null});
  expect(
    screen.getByText(/Nothing will go out Wed 13 Jan at 14:00/),
  ).toBeOnTheScreen();
  await press('Schedule');
  expect(saved(draft)).toMatchObject({
    status: 'scheduled',
    scheduledAt: late.scheduledAt,
  });

  await press('Preview');
  expect(screen.queryByTestId(`tile-${late.id}`)).toBeNull();
  expect(tile(draft)).not.toHaveTextContent(/14:00/);
});

test('a slot locks five minutes before its time', async () => {
  jest.setSystemTime(Date.parse(early.scheduledAt!) - 5.5 * MINUTE_MS);
  await openFeed();
  expect(tile(early)).not.toHaveTextContent(/Due soon/);
  await pass(MINUTE_MS);
  await pass(MINUTE_MS);
  expect(tile(early)).toHaveTextContent(/Due soon/);
  await drag(0, 1);
  expect(tile(early)).toHaveTextContent(/due within 5 minutes/);
  expect(callsTo('swapPosts')).toEqual([]);

  await pass(3000);
  const leaveToScrolling = jest
    .spyOn(GestureStateManager, 'fail')
    .mockReturnValueOnce();
  act(() => createGestureController('feed-drag').begin(slot(1)));
  expect(leaveToScrolling).toHaveBeenCalled();
  expect(tile(early)).not.toHaveTextContent(/due within/);
  fireEvent(tile(early), 'longPress');
  expect(tile(early)).toHaveTextContent(/due within/);
});

test('a screen reader can make the same moves', async () => {
  const latest = await team.addPost({scheduledAt: fromNow(DAY_MS)});
  await openFeed();
  const choose = (post: Post, actionName: string) =>
    fireEvent(tile(post), 'accessibilityAction', {nativeEvent: {actionName}});
  choose(early, 'later');
  await pass();
  expect(saved(early)?.scheduledAt).toBe(late.scheduledAt);
  choose(late, 'pickUp');
  fireEvent.press(tile(latest));
  await pass();
  expect(saved(late)?.scheduledAt).toBe(latest.scheduledAt);
});

test('an offline move survives a restart, and goes back with the reason if it is refused', async () => {
  const {setOnline, device} = await openFeed();
  act(() => setOnline(false));
  await drag(1, 0);
  const stored = new Map(device.stored);
  screen.unmount();

  const restarted = await openFeed(stored);
  expect(tile(early)).toHaveTextContent(/Waiting for connection.*14:00/);
  team.changePost(late, {status: 'published', publishedAt: fromNow()});
  act(() => restarted.setOnline(true));
  await pass();
  expect(
    screen.getByText(/has been undone. Published posts stay where they are/),
  ).toBeOnTheScreen();
  expect(tile(early)).toHaveTextContent('Today · 10:00');
});

test('published posts load a page at a time, and a pull asks Instagram again', async () => {
  const published: Post[] = [];
  for (let day = 1; day <= 70; day++) {
    const at = fromNow(-(day + 60) * DAY_MS);
    published.push(
      team.changePost(await team.addPost(), {
        status: 'published',
        scheduledAt: at,
        publishedAt: at,
      }),
    );
  }
  await openFeed();
  expect(callsTo('listProfilePosts').filter(({input}) => input.cursor)).toEqual(
    [],
  );
  fireEvent.scroll(tile(late), {
    nativeEvent: {
      contentOffset: {x: 0, y: 2760},
      contentSize: {width: 360, height: 3360},
      layoutMeasurement: {width: 360, height: 600},
    },
  });
  await pass();
  expect(tile(published[61]!)).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await pass();
  expect(callsTo('refreshProfile')).toHaveLength(1);
});
