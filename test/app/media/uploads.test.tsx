import {MEGABYTE, MINUTE_MS} from '@ninefold/core';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useEffect, useImperativeHandle} from 'react';
import {App} from '../../../app/App';
import {openLink} from '../../../app/components/navigation/navigationRef';
import type {ViewfinderProps} from '../../../app/lib/platform/mediaSources';
import {signOut} from '../../../app/lib/services/signOut';
import {selectMedia} from '../../../app/lib/store/media';
import {selectToken, signedIn, signedOut} from '../../../app/lib/store/session';
import {
  selectUnsentUploadCount,
  selectUploadRemarks,
  selectUploads,
} from '../../../app/lib/store/uploads';
import {deviceFile} from '../support/fakePlatform';
import {createFakeTeam} from '../support/fakeTeam';

type Team = Awaited<ReturnType<typeof createFakeTeam>>;
let team: Team;
let phone: Awaited<ReturnType<Team['startDevice']>>;

beforeEach(async () => {
  jest.useFakeTimers();
  team = await createFakeTeam();
  phone = await team.startDevice();
});

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const state = () => phone.runtime.store.getState();
const stages = () => selectUploads(state()).map(({stage}) => stage);
const remarks = () => selectUploadRemarks(state()).map(({message}) => message);
const arrived = () => team.api.data.media.map(({label}) => label).sort();
const tries = () => team.api.calls.filter(({name}) => name === 'uploadMedia');
const storedUploads = () =>
  [...phone.device.stored.keys()].filter(key => key.startsWith('upload:'));

async function add(...files: ReturnType<typeof deviceFile>[]) {
  const ids = phone.runtime.uploads.add(team.workspaceId, files);
  await pass();
  return ids;
}

async function restart() {
  const stored = new Map(phone.device.stored);
  phone.runtime.store.dispatch(signedOut('expired'));
  phone = await team.startDevice({stored});
  await pass();
}

describe('the upload queue', () => {
  test('waits offline, survives a restart, and sends each file once', async () => {
    phone.setOnline(false);
    await add(deviceFile('a.jpg'), deviceFile('b.jpg'), deviceFile('c.jpg'));
    expect(storedUploads()).toHaveLength(3);
    await restart();
    expect(stages()).toEqual(['waiting', 'waiting', 'waiting']);

    phone.setOnline(true);
    await pass(1000);
    expect(arrived()).toEqual(['a', 'b', 'c']);
    expect([...stages(), ...storedUploads()]).toEqual([]);
    expect(phone.platform.files.discard).toHaveBeenCalledTimes(3);
  });

  test.each([
    ['a lost answer', 'lostReply', 1],
    ['a server fault', 500, 2],
    ['a stall', {delayMs: 60 * MINUTE_MS}, 2],
  ] as const)(
    'after %s, the file arrives once',
    async (_name, fault, sendings) => {
      team.api.failNext('uploadMedia', fault);
      await add(deviceFile('a.jpg'));
      await pass(35_000);
      expect(arrived()).toEqual(['a']);
      expect(tries()).toHaveLength(sendings);
      expect(stages()).toEqual([]);
    },
  );

  test('a 401 keeps the file for the next sign-in', async () => {
    team.api.failNext('uploadMedia', 401);
    await add(deviceFile('a.jpg'));
    expect(selectToken(state())).toBeNull();
    phone.runtime.store.dispatch(
      signedIn(await team.api.call('signIn', team.login)),
    );
    await pass(1000);
    expect(arrived()).toEqual(['a']);
  });

  test('cancelling drops one file, and signing out the rest', async () => {
    phone.setOnline(false);
    const [first] = await add(deviceFile('a.jpg'), deviceFile('b.jpg'));
    phone.runtime.uploads.cancel(first!);
    expect(selectUnsentUploadCount(state())).toBe(1);
    await signOut(phone.runtime);
    phone.setOnline(true);
    await pass(MINUTE_MS);
    expect([...arrived(), ...storedUploads()]).toEqual([]);
  });

  test('a video over 100 MB is refused unsent, while the rest are prepared and go on', async () => {
    await add(
      deviceFile('long.mp4', 101 * MEGABYTE),
      deviceFile('large.jpg', 9 * MEGABYTE),
      deviceFile('pour.mp4'),
    );
    await pass(1000);
    expect(remarks()).toEqual([
      expect.stringContaining('long.mp4 is over 100 MB'),
    ]);
    expect(arrived()).toEqual(['large', 'pour']);
    expect(phone.platform.imaging.shrink).toHaveBeenCalledTimes(1);
    expect(tries().map(({input}) => input.poster)).toEqual([
      undefined,
      'poster.jpg',
    ]);
  });

  test('a full device still uploads, and says so when the file would have to wait', async () => {
    jest
      .mocked(phone.platform.files.keep)
      .mockRejectedValue(new Error('No space left'));
    await add(deviceFile('a.jpg'));
    phone.setOnline(false);
    await add(deviceFile('b.jpg'));
    expect(arrived()).toEqual(['a']);
    expect(remarks()).toEqual([
      expect.stringMatching(/^b.jpg was not uploaded.*no room/),
    ]);
  });

  test('a codec that Instagram refuses is named as the video arrives', async () => {
    const video = {codec: 'VP9', frameRate: 30, sound: null};
    jest
      .spyOn(team.api, 'upload')
      .mockResolvedValue(team.addMedia({type: 'video', video}));
    await add(deviceFile('screen.mp4'));
    expect(remarks()).toEqual([
      expect.stringMatching(/^screen.mp4 uses VP9.*Export it as H.264/),
    ]);
  });
});

test("an upcoming post's slides are at hand after a restart offline", async () => {
  const {mediaIds} = await team.addPost();
  await phone.runtime.sync.run();
  await pass(1000);
  phone.setOnline(false);
  await restart();
  expect(selectMedia(state()).map(({id}) => id)).toEqual(mediaIds);
});

describe('the Library on a phone', () => {
  let endRecording = () => {};
  function Viewfinder({ref, onReady}: ViewfinderProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => deviceFile('shot.jpg'),
      record: () =>
        new Promise(
          resolve => (endRecording = () => resolve(deviceFile('clip.mp4'))),
        ),
      stopRecording: async () => endRecording(),
    }));
    useEffect(onReady);
    return null;
  }

  async function openLibrary(camera: 'granted' | 'denied') {
    phone.platform.camera = {Viewfinder, requestAccess: async () => camera};
    render(<App runtime={phone.runtime} />);
    await pass();
    act(() => openLink('library'));
    await pass();
  }

  async function press(name: string, role: 'button' | 'radio' = 'button') {
    fireEvent.press(screen.getByRole(role, {name}));
    await pass();
  }

  test.each([
    ['Upload', 'Ninefold cannot see your photos'],
    ['Camera', 'Ninefold cannot use the camera'],
  ])(
    '%s explains a denied permission and links to Settings',
    async (action, title) => {
      jest
        .mocked(phone.platform.picker.pick)
        .mockResolvedValue({outcome: 'denied'});
      await openLibrary('denied');
      await press(action);
      expect(screen.getByText(title)).toBeOnTheScreen();
      await press('Open Settings');
      expect(phone.platform.openSettings).toHaveBeenCalled();
      expect(screen.queryByText(title)).toBeNull();
    },
  );

  test('the camera uploads a photo and a clip', async () => {
    await openLibrary('granted');
    await press('Camera');
    await press('Take photo');
    await press('Camera');
    await press('Video', 'radio');
    await press('Record');
    await press('Stop');
    await pass(1000);
    expect(arrived()).toEqual(['clip', 'shot']);
  });
});
