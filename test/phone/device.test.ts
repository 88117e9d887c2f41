import {toWallTime} from '@ninefold/core';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState, BackHandler} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {background} from '../../app/lib/platform/phone/background';
import {
  clipboard,
  createConnection,
  dragging,
  lifecycle,
} from '../../app/lib/platform/phone/device';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(() => Promise.reject(new Error('Refresh is off'))),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

test('the online check calls only our API, and reports each change once', () => {
  const listener = jest.fn();
  createConnection('https://ninefold.test').onChange(listener);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({reachabilityUrl: 'https://ninefold.test/healthz'}),
  );
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const isInternetReachable of [null, true, false, false, true]) {
    report({isConnected: true, isInternetReachable} as NetInfoState);
  }
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('closing a system prompt is not coming back to the app', () => {
  const listener = jest.fn();
  lifecycle.onForeground(listener);
  const [, change] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  (['inactive', 'active'] as const).forEach(change);
  expect(listener).not.toHaveBeenCalled();
  (['background', 'inactive', 'active', 'active'] as const).forEach(change);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('every background wake is finished, whether it fails or times out', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Offline'));
  background.onWake(task);
  const [, wake, timeOut] = jest.mocked(BackgroundFetch.configure).mock
    .lastCall!;
  const [headless] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall!;
  await wake('a');
  timeOut?.('b');
  await headless({taskId: 'c', timeout: false});
  await headless({taskId: 'd', timeout: true});
  expect(task).toHaveBeenCalledTimes(2);
  expect(jest.mocked(BackgroundFetch.finish).mock.calls.join()).toBe('a,b,c,d');
});

test('a caption is copied exactly as typed', async () => {
  await clipboard.copy(' Two\n\nlines ☕ ');
  expect(Clipboard.setString).toHaveBeenCalledWith(' Two\n\nlines ☕ ');
});

test("Android's Back cancels a drag instead of leaving the screen", () => {
  const [onCancel, remove] = [jest.fn(), jest.fn()];
  const listen = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockReturnValue({remove});
  const end = dragging.begin(onCancel);
  expect(listen.mock.lastCall?.[1]()).toBe(true);
  expect(onCancel).toHaveBeenCalled();
  end();
  expect(remove).toHaveBeenCalled();
});

test('half past midnight is 00:30, though Hermes on Android writes 24:30', () => {
  const parts = {
    year: '2027',
    month: '01',
    day: '11',
    hour: '24',
    minute: '30',
  };
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockReturnValueOnce(
      Object.entries(parts).map(
        ([type, value]) => ({type, value}) as Intl.DateTimeFormatPart,
      ),
    );
  expect(toWallTime('2027-01-11T00:30:00Z', 'UTC')).toEqual({
    day: '2027-01-11',
    time: '00:30',
  });
});
