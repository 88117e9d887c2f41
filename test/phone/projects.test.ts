import {loadOptions} from '@babel/core';
import {readFileSync} from 'node:fs';
import {name} from '../../app/app.json';

const read = (path: string) =>
  readFileSync(path, 'utf8').replace(/>\s+</g, '><').replace(/\s+/g, ' ');

describe('the Android project', () => {
  const main = 'app/android/app/src/main';
  const manifest = read(`${main}/AndroidManifest.xml`);

  test.each([
    'permission.CAMERA"',
    'permission.RECORD_AUDIO"',
    'permission.POST_NOTIFICATIONS"',
    'permission.SCHEDULE_EXACT_ALARM"',
    'permission.RECEIVE_BOOT_COMPLETED"',
    'permission.WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"',
    '<package android:name="com.instagram.android"',
    '<package android:name="com.twitter.android"',
    'android:scheme="ninefold"',
    'android:allowBackup="false"',
  ])('declares %s', entry => expect(manifest).toContain(entry));

  test('asks for nothing that the store restricts, nor for plain HTTP', () => {
    expect(manifest).not.toMatch(
      /USE_EXACT_ALARM|READ_MEDIA|usesCleartextTraffic="true"/,
    );
  });

  test('has the component and the icon that the JavaScript names', () => {
    expect(read(`${main}/java/app/ninefold/MainActivity.kt`)).toContain(
      `"${name}"`,
    );
    expect(read(`${main}/res/drawable/ic_notification.xml`)).toContain(
      '<vector',
    );
  });
});

describe('the iOS project', () => {
  const plist = read('app/ios/Ninefold/Info.plist');

  test.each([
    ['NSCameraUsageDescription', '<string>Ninefold'],
    ['NSMicrophoneUsageDescription', '<string>Ninefold'],
    ['NSPhotoLibraryUsageDescription', '<string>Ninefold'],
    ['NSPhotoLibraryAddUsageDescription', '<string>Ninefold'],
    [
      'LSApplicationQueriesSchemes',
      '<array><string>instagram</string><string>twitter<',
    ],
    ['CFBundleURLSchemes', '<array><string>ninefold<'],
    ['UIBackgroundModes', '<array><string>fetch<'],
    [
      'BGTaskSchedulerPermittedIdentifiers',
      '<array><string>com.transistorsoft.fetch<',
    ],
    ['UIUserInterfaceStyle', '<string>Light<'],
    [
      'NSAppTransportSecurity',
      '<dict><key>NSAllowsArbitraryLoads</key><false/></dict>',
    ],
  ])('sets %s', (key, value) =>
    expect(plist).toContain(`<key>${key}</key>${value}`),
  );

  test('builds in each permission that the app asks for', () => {
    expect(read('app/ios/Podfile')).toContain(
      "setup_permissions(['Camera', 'Microphone', 'PhotoLibrary'])",
    );
  });

  test('a reminder keeps its instant when the phone changes timezone', () => {
    expect(
      read(
        'node_modules/@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m',
      ),
    ).toContain('NSCalendarUnitSecond | NSCalendarUnitTimeZone;');
  });

  test("the resizer's pod is patched", () => {
    expect(
      read(
        'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
      ),
    ).not.toMatch(/RCT-Folly|AssetsLibrary/);
  });
});

test('a release bundle needs an HTTPS address', () => {
  const releaseFor = (NINEFOLD_API_URL: string) => () => {
    jest.replaceProperty(process, 'env', {...process.env, NINEFOLD_API_URL});
    loadOptions({
      configFile: './app/babel.config.js',
      envName: 'production',
      filename: 'index.js',
    });
  };
  expect(releaseFor('')).toThrow('NINEFOLD_API_URL');
  expect(releaseFor('http://ninefold.test')).toThrow('HTTPS');
});
