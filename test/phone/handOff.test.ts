import {
  CameraRoll,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import {Linking} from 'react-native';
import {PERMISSIONS, request} from 'react-native-permissions';
import Share from 'react-native-share';
import type {SavedSlide, Slide} from '../../app/lib/platform/handOff';
import {saveToGallery} from '../../app/lib/platform/phone/gallery';
import {openNetworkApp} from '../../app/lib/platform/phone/networkApps';
import {fetchAhead} from '../../app/lib/platform/phone/slideShelf';
import {createSlideCache} from '../../app/lib/platform/slideCache';
import {disk, served} from './support/memoryFs';
import {runOn, systems} from './support/system';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/memoryFs'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
}));
jest.mock('react-native-share', () => ({
  shareSingle: jest.fn(),
  isPackageInstalled: jest.fn(),
  Social: {Instagram: 'instagram'},
}));
jest.useFakeTimers();

const slides = [...'abcde'].map((id): Slide => ({
  id,
  type: id === 'b' ? 'video' : 'photo',
  url: `/${id}`,
}));
let gallery: {uri: string; content?: string; at: number}[];
let saved: SavedSlide[];

async function save(chosen = slides) {
  const outcome = saveToGallery({
    slides: chosen,
    name: '@harbor.daily',
    alreadySaved: [...saved],
    onSaved: slide => saved.push(slide),
  }).catch(() => 'failed');
  await jest.runAllTimersAsync();
  return outcome;
}

function install(isInstalled: boolean) {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(isInstalled);
  jest
    .mocked(Share.isPackageInstalled)
    .mockResolvedValue({isInstalled, message: ''});
}

const openInstagram = (chosen: Slide[]) =>
  openNetworkApp({network: 'photo', caption: '', slides: chosen, saved});

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  gallery = [];
  saved = [];
  install(true);
  slides.forEach(({id, url}) => served.set(url, id));
  jest.mocked(CameraRoll.saveAsset).mockImplementation(async uri => {
    const content = disk.get(uri.replace('file://', ''));
    gallery.unshift({uri, content, at: Math.floor(Date.now() / 1000)});
    return {node: {image: {uri: `ph://${content}`}}} as PhotoIdentifier;
  });
});

describe.each(systems)('on %s', system => {
  beforeEach(() => runOn(system));

  test('five slides stand in order in a gallery that shows the newest first', async () => {
    expect(await save()).toBe('saved');
    expect(gallery.map(({content}) => content).join('')).toBe('abcde');
    expect(new Set(gallery.map(({at}) => at)).size).toBe(5);
    expect(gallery[1].uri).toBe('file:///cache/harbor.daily-02.mp4');
  });

  test('a failed save carries on with no duplicate', async () => {
    served.delete('/c');
    expect(await save()).toBe('failed');
    served.set('/c', 'c');
    await save();
    await save();
    expect(gallery.map(({content}) => content).join('')).toBe('abcde');
  });

  test('slides fetched ahead are saved with no signal', async () => {
    await Promise.all([fetchAhead(slides), fetchAhead(slides)]);
    served.clear();
    expect(await save()).toBe('saved');
  });

  test('the hand-off names our item, not a newer screenshot', async () => {
    await save([slides[0]]);
    gallery.unshift({uri: 'screenshot', at: Infinity});
    expect(await openInstagram([slides[0]])).toBe('opened');
    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'instagram',
      type: 'image/jpeg',
      url: {ios: 'ph://a', android: 'file:///cache/a.jpg'}[system],
    });
  });

  test('a carousel opens Instagram without the one-image share', async () => {
    await save();
    await openInstagram(slides);
    expect(Share.shareSingle).not.toHaveBeenCalled();
    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('instagram'),
    );
  });

  test("X's composer opens with the caption", async () => {
    const caption = 'Tea & #cake';
    await openNetworkApp({network: 'shorttext', caption, slides: [], saved});
    expect(Linking.openURL).toHaveBeenCalledWith(
      'twitter://post?message=Tea%20%26%20%23cake',
    );
  });

  test('a missing app is reported, and nothing opens', async () => {
    install(false);
    expect(await openInstagram([slides[0]])).toBe('missing');
    expect(Share.shareSingle).not.toHaveBeenCalled();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', 18, [[PERMISSIONS.IOS.PHOTO_LIBRARY]], 'denied'],
  ['android', 28, [[PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE]], 'denied'],
  ['android', 29, [], 'saved'],
] as const)(
  '%s %d asks only for what saving needs',
  async (system, version, asked, outcome) => {
    runOn(system, version);
    jest.mocked(request).mockResolvedValue('blocked');
    expect(await save()).toBe(outcome);
    expect(jest.mocked(request).mock.calls).toEqual(asked);
    jest.mocked(request).mockResolvedValue('limited');
    expect(await save()).toBe('saved');
  },
);

test('the cache stops at its bound, and drops what is no longer wanted', async () => {
  const entry = (key: string) => ({
    key,
    sizeBytes: 100 * 2 ** 20,
    fetchedAt: Date.now(),
  });
  const shelf = new Map([['old', entry('old')]]);
  const cache = createSlideCache({
    list: async () => [...shelf.values()],
    download: async (_url, key) => shelf.set(key, entry(key)).get(key)!,
    async remove(key) {
      shelf.delete(key);
    },
  });
  await cache.fetchAhead(slides.slice(0, 1));
  expect([...shelf.keys()]).toEqual(['old', 'a']);
  await cache.fetchAhead(slides);
  expect([...shelf.keys()]).toEqual(['a', 'b', 'c']);
  await cache.forgetFetched();
  expect(shelf.size).toBe(0);
});
