import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {App} from '../../../app/App';
import {openLink} from '../../../app/components/navigation/navigationRef';
import type {SignInPageProps} from '../../../app/lib/platform/networkSignIn';
import {createFakeTeam} from '../support/fakeTeam';

beforeEach(() => {
  jest.useFakeTimers();
});

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', {name});
  await act(async () => fireEvent.press(button));
}

const returnPath = (url: string) => `connected?${url.split('?')[1]}`;
const InAppPage = (props: SignInPageProps) => (
  <View testID="sign-in-page" {...props} />
);
const inAppPage = async () =>
  (await screen.findByTestId('sign-in-page')).props as SignInPageProps;

async function startAt(
  link: (accountId: string) => string,
  page: typeof InAppPage | null,
) {
  const team = await createFakeTeam();
  const {runtime, platform} = await team.startDevice();
  platform.networkSignIn.pageFor = () => page;
  render(<App runtime={runtime} />);
  await screen.findByRole('tab', {name: 'Accounts'});
  await act(async () => openLink(link(team.account.id)));
  return jest.mocked(platform.networkSignIn.openInBrowser);
}

test('signs in inside the app, which offers the browser and survives a page that fails', async () => {
  const openInBrowser = await startAt(() => 'connect', InAppPage);
  await press(/Sign in with X/);
  const {url, onError} = await inAppPage();
  act(onError);
  expect(screen.getByText(/The sign-in page did not load/)).toBeTruthy();
  await press('Open in browser');
  expect(openInBrowser).toHaveBeenCalledWith(url);

  await press(/Sign in with X/);
  const {onReturn} = await inAppPage();
  await act(async () => onReturn(`/${returnPath(url)}`));
  expect(await screen.findByText('Account connected')).toBeTruthy();
});

test("reconnects through the system's browser, and comes back by a link with Meta's fragment", async () => {
  const openInBrowser = await startAt(id => `connect?accountId=${id}`, null);
  await press('Sign in with Instagram');
  await act(async () =>
    openLink(`${returnPath(openInBrowser.mock.calls[0]![0])}#_=_`),
  );
  expect(await screen.findByText('Account reconnected')).toBeTruthy();

  await press('Done');
  expect(await screen.findByText('No approvers')).toBeTruthy();
  expect(
    screen.queryByText('Sign in with Instagram', {includeHiddenElements: true}),
  ).toBeNull();
});
