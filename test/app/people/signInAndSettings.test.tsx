import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {isTimezone} from '@ninefold/core';
import {App} from '../../../app/App';
import {openLink} from '../../../app/components/navigation/navigationRef';
import {deviceZone, searchZones} from '../../../app/lib/helpers/timezones';
import {createLocalBilling} from '../../../dev/app/localBilling';
import {createFakePlatform} from '../support/fakePlatform';
import {createFakeTeam} from '../support/fakeTeam';

type Team = Awaited<ReturnType<typeof createFakeTeam>>;
let team: Team;

beforeEach(async () => {
  jest.useFakeTimers();
  team = await createFakeTeam();
});

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name: string | RegExp) =>
  screen.getAllByRole('button', {name}).at(-1)!;

async function press(name: string | RegExp) {
  fireEvent.press(button(name));
  await pass();
}

async function start(options: Parameters<Team['startDevice']>[0] = {}) {
  const device = await team.startDevice(options);
  if (!options.signedOut) {
    openLink('settings');
  }
  render(<App runtime={device.runtime} />);
  await pass();
  return device;
}

async function signIn({email, password}: Team['login']) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

describe('Sign in', () => {
  beforeEach(() => start({signedOut: true}));

  test('a bad address is refused before anything is sent, until it is edited', async () => {
    await signIn({email: 'owner@', password: ''});
    expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
    expect(team.api.calls.map(({name}) => name)).not.toContain('signIn');
    fireEvent.changeText(screen.getByLabelText('E-mail'), 'owner@n');
    expect(screen.queryByText('Enter a valid e-mail address')).toBeNull();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });

  test('a wrong password shows inline and keeps what was typed', async () => {
    await signIn({...team.login, password: 'wrong'});
    expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      team.login.email,
    );
  });

  test('a slow API shows a spinner, and a retry message after 15 seconds', async () => {
    team.api.failNext('signIn', {delayMs: 60_000});
    await signIn(team.login);
    await pass(14_900);
    expect(button('Sign in')).toBeBusy();
    await pass(100);
    expect(button('Sign in')).not.toBeBusy();
    expect(screen.getByText(/taking too long.*Try again/)).toBeOnTheScreen();
    await press('Sign in');
    expect(button(/Harbor Coffee/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('there is no Plan section without a BillingService', async () => {
    await start();
    expect(screen.getByText('Europe/Lisbon')).toBeOnTheScreen();
    expect(screen.queryByText('Plan')).toBeNull();
  });

  test('a plan is bought after a failure, and another restored', async () => {
    const billing = createLocalBilling(createFakePlatform().storage);
    const isCurrent = (id: string) =>
      within(screen.getByTestId(`plan-${id}`)).queryByText('Current plan') !==
      null;
    await start({billing});
    expect(screen.getByText('No plan yet')).toBeOnTheScreen();

    jest
      .spyOn(billing, 'purchase')
      .mockRejectedValueOnce(new Error('Declined'));
    await press('Choose Studio');
    expect(
      screen.getByText(/The store did not complete that/),
    ).toBeOnTheScreen();
    await press('Choose Studio');
    expect(isCurrent('studio')).toBe(true);

    await billing.switchTo('agency');
    await press('Restore purchases');
    expect(['studio', 'agency'].filter(isCurrent)).toEqual(['agency']);
  });

  test('signing out warns while a write is waiting', async () => {
    const {id} = await team.addPost();
    const {runtime, setOnline} = await start();
    await act(async () => {
      setOnline(false);
      await runtime.outbox.send({
        name: 'deletePost',
        input: {postId: id},
        patches: {[id]: null},
      });
    });
    await press(/Sign out/);
    await press('Stay signed in');
    expect(runtime.store.getState().outbox.entries).toHaveLength(1);
    await press(/Sign out/);
    await press('Sign out');
    expect(button('Sign in')).toBeOnTheScreen();
  });
});

describe('timezones', () => {
  test.each([
    [' new  YORK', 'America/New_York'],
    ['São', 'America/Sao_Paulo'],
    ['nepal', 'Asia/Kathmandu'],
    ['pacific time', 'America/Los_Angeles'],
    ['Europe/Kyiv', 'Europe/Kyiv'],
    ['india ', 'Asia/Kolkata'],
    ['pacific', 'America/Los_Angeles'],
  ])('"%s" finds %s', (query, zone) => {
    expect(
      searchZones(query)
        .slice(0, 3)
        .map(({id}) => id),
    ).toContain(zone);
  });

  test('every listed zone is one that the server takes', () => {
    expect(searchZones('').filter(({id}) => !isTimezone(id))).toEqual([]);
  });

  test('a device’s former zone name becomes the present one, and an unknown one UTC', () => {
    expect(deviceZone('Asia/Calcutta')).toBe('Asia/Kolkata');
    expect(deviceZone('Etc/Unknown')).toBe('UTC');
  });
});
