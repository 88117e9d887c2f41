import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {request} from 'react-native-permissions';
import {usePhotoOutput, useVideoOutput} from 'react-native-vision-camera';
import type {ViewfinderHandle} from '../../app/lib/platform/mediaSources';
import {camera} from '../../app/lib/platform/phone/camera';
import {networkSignIn} from '../../app/lib/platform/phone/networkSignIn';
import {VideoPlayer} from '../../app/lib/platform/phone/VideoPlayer';
import {DateInput, TimeInput} from '../../app/lib/platform/phone/WallInputs';
import '../../app/locales';
import {disk} from './support/memoryFs';
import {runOn, systems} from './support/system';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/memoryFs'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useMicrophonePermission: () => ({hasPermission: false}),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

const nativeView = (name: string) => screen.UNSAFE_getByType(name as never);

describe.each(systems)('on %s', system => {
  beforeEach(() => runOn(system));

  /** Picks a moment, and gives what the picker was opened with. */
  function pick(moment: Date) {
    const event = {nativeEvent: {timestamp: moment.getTime(), utcOffset: 0}};
    if (system === 'android') {
      const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
      options.onValueChange?.(event, moment);
      return options;
    }
    const {props} = nativeView('DateTimePicker');
    fireEvent(nativeView('DateTimePicker'), 'valueChange', event, moment);
    fireEvent.press(screen.getByText('Done'));
    return props;
  }

  test.each([
    ['date', DateInput, '2027-01-11', '2027-03-14'],
    ['time', TimeInput, '18:30', '02:30'],
  ])(
    'the %s input works in UTC, where no hour is skipped',
    (mode, Input, value, picked) => {
      const onChange = jest.fn();
      render(
        <Input
          label="When"
          text={value}
          suggestion={value}
          value={null}
          onChange={onChange}
        />,
      );
      fireEvent.press(screen.getByRole('button', {name: 'When'}));
      const options = pick(new Date('2027-03-14T02:30:00Z'));
      expect(options).toMatchObject({mode, timeZoneName: 'UTC'});
      expect(options.value.toISOString()).toContain(value);
      expect(onChange.mock.calls).toEqual([[picked]]);
    },
  );

  test('the sign-in page hands the app link back instead of loading it', () => {
    const Page = networkSignIn.pageFor('shorttext')!;
    const onReturn = jest.fn();
    render(
      <Page url="https://x.test" onReturn={onReturn} onError={jest.fn()} />,
    );
    const {onShouldStartLoadWithRequest: mayLoad, originWhitelist} =
      nativeView('WebView').props;
    expect(originWhitelist).toContain('ninefold://*');
    expect(mayLoad({url: 'https://x.test/login'})).toBe(true);
    expect(mayLoad({url: 'ninefold://connected?state=1#_=_'})).toBe(false);
    expect(onReturn.mock.calls).toEqual([['/connected?state=1']]);
    expect(networkSignIn.pageFor('photo')).toBe(
      {ios: Page, android: null}[system],
    );
  });

  test('the camera needs its own permission, but not the microphone', async () => {
    jest
      .mocked(request)
      .mockResolvedValueOnce('blocked')
      .mockResolvedValueOnce('granted')
      .mockResolvedValueOnce('blocked');
    expect(await camera.requestAccess()).toBe('denied');
    expect(await camera.requestAccess()).toBe('granted');
  });

  test('the camera takes a photo, and a clip stopped as it starts', async () => {
    disk.set('/cache/shot', 'photo').set('/cache/clip', 'a video');
    let finish: (path: string) => void;
    const recorder = {
      isRecording: false,
      async startRecording(onFinished: typeof finish) {
        recorder.isRecording = true;
        finish = onFinished;
      },
      stopRecording: async () => finish('/cache/clip'),
    };
    const createRecorder = jest.fn(async () => recorder);
    const capturePhotoToFile = async () => ({filePath: '/cache/shot'});
    jest.mocked(usePhotoOutput).mockReturnValue({capturePhotoToFile} as never);
    jest.mocked(useVideoOutput).mockReturnValue({createRecorder} as never);
    const ref = createRef<ViewfinderHandle>();
    render(
      <camera.Viewfinder
        ref={ref}
        facing="back"
        mode="video"
        onReady={jest.fn()}
        onError={jest.fn()}
      />,
    );

    expect(await ref.current?.takePhoto()).toMatchObject({
      mimeType: 'image/jpeg',
      sizeBytes: 5,
    });
    const clip = ref.current?.record(60);
    await ref.current?.stopRecording();
    expect(await clip).toMatchObject({mimeType: 'video/mp4', sizeBytes: 7});
    expect(createRecorder).toHaveBeenCalledWith({maxDuration: 59.5});
  });

  test('a video that starts by itself is muted', () => {
    render(<VideoPlayer uri="file:///a.mp4" label="Clip" />);
    expect(nativeView('Video').props).toMatchObject({
      paused: true,
      muted: false,
    });
    screen.rerender(<VideoPlayer uri="file:///a.mp4" label="Clip" autoPlay />);
    expect(nativeView('Video').props).toMatchObject({
      paused: false,
      muted: true,
      disableFocus: true,
    });
  });
});
