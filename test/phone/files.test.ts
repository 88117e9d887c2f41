import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import {createThumbnail} from 'react-native-create-thumbnail';
import {launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {describeFile, files} from '../../app/lib/platform/phone/files';
import {imaging} from '../../app/lib/platform/phone/imaging';
import {picker} from '../../app/lib/platform/phone/picker';
import {disk, mkdir} from './support/memoryFs';
import {runOn, systems} from './support/system';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/memoryFs'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

function written(path: string, size: number) {
  disk.set(path, 'x'.repeat(size));
  return {path, uri: `file://${path}`, name: '', size, width: 1, height: 1};
}

function fileAt(path: string, mimeType = 'image/jpeg') {
  return describeFile(written(path, 10).path, path.split('/').pop()!, mimeType);
}

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});

describe.each(systems)('on %s', system => {
  beforeEach(() => runOn(system));

  test('picks several files, reading their encoded addresses', async () => {
    written('/cache/café 1.mov', 7);
    written('/cache/b.jpg', 3);
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        {uri: 'file:///cache/caf%C3%A9%201.mov', fileName: 'café 1.mov'},
        {uri: 'file:///cache/b.jpg', fileName: 'b.jpg', type: 'image/jpg'},
      ],
    });
    expect(await picker.pick()).toMatchObject({
      files: [
        {name: 'café 1.mov', sizeBytes: 7},
        {name: 'b.jpg', sizeBytes: 3},
      ],
    });
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({mediaType: 'mixed', selectionLimit: 0}),
    );
  });

  test('tells cancelling, denial and failure apart', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValueOnce({didCancel: true})
      .mockResolvedValueOnce({errorCode: 'permission'})
      .mockResolvedValueOnce({errorCode: 'others', errorMessage: 'No space'});
    expect(await picker.pick()).toEqual({outcome: 'cancelled'});
    expect(await picker.pick()).toEqual({outcome: 'denied'});
    await expect(picker.pick()).rejects.toThrow('No space');
  });

  test('keeps a file out of backups, uploads it and discards it', async () => {
    const kept = await files.keep(await fileAt('/cache/clip.mov', ''));
    expect(kept.location).toMatch(/^uploads\/.+\.mov$/);
    expect([...disk.keys()]).toEqual([`/documents/${kept.location}`]);
    expect(mkdir).toHaveBeenCalledWith(expect.anything(), {
      NSURLIsExcludedFromBackupKey: true,
    });

    const form = new FormData();
    const append = jest.spyOn(form, 'append');
    await files.attach(form, 'file', kept);
    expect(append).toHaveBeenCalledWith('file', {
      uri: `file:///documents/${kept.location}`,
      name: 'clip.mov',
      type: 'application/octet-stream',
    });

    await files.discard(kept);
    await files.discard(kept);
    expect(disk.size).toBe(0);
    await expect(files.attach(form, 'file', kept)).rejects.toThrow('clip.mov');
  });

  test('shrinks a photo until it fits, leaving no other copy', async () => {
    jest
      .mocked(ImageResizer.createResizedImage)
      .mockImplementation(async (_uri, side) =>
        written(`/cache/${side}`, side),
      );
    const photo = await fileAt('/cache/big.heic', 'image/heic');
    expect(await imaging.shrink(photo, 3000)).toMatchObject({
      name: 'big.jpg',
      mimeType: 'image/jpeg',
      sizeBytes: 2880,
    });
    expect([...disk.keys()]).toEqual(['/cache/big.heic', '/cache/2880']);
  });

  test('names a video in the form that the poster library reads', async () => {
    const video = await fileAt('/cache/a b.mp4');
    jest
      .mocked(createThumbnail)
      .mockResolvedValueOnce({...written('/cache/thumb', 4), mime: ''})
      .mockRejectedValueOnce(new Error('Not supported'));
    expect(await imaging.poster(video)).toMatchObject({name: 'a b.jpg'});
    expect(jest.mocked(createThumbnail).mock.lastCall?.[0].url).toBe(
      {ios: '/cache/a b.mp4', android: 'file:///cache/a%20b.mp4'}[system],
    );
    expect(await imaging.poster(video)).toBeNull();
  });

  test('crops a Library photo to a JPEG', async () => {
    const cropped = written('/cache/cropped', 5);
    jest
      .mocked(ImageEditor.cropImage)
      .mockResolvedValue({...cropped, type: 'image/jpeg', base64: ''});
    const size = {width: 1080, height: 1350};
    expect(
      await imaging.crop('https://ninefold.test/a', {x: 0, y: 45, ...size}),
    ).toMatchObject({location: cropped.path, sizeBytes: 5});
    expect(ImageEditor.cropImage).toHaveBeenCalledWith(
      'https://ninefold.test/a',
      expect.objectContaining({offset: {x: 0, y: 45}, size, format: 'jpeg'}),
    );
  });
});

test('iOS shows no picker once photo access is denied', async () => {
  runOn('ios');
  jest.mocked(request).mockResolvedValueOnce('blocked');
  expect(await picker.pick()).toEqual({outcome: 'denied'});
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test("Android never moves or deletes the person's original", async () => {
  runOn('android');
  const original = await fileAt('/storage/DCIM/a.jpg');
  await files.discard(await files.keep(original));
  await files.discard(original);
  expect([...disk.keys()]).toEqual(['/storage/DCIM/a.jpg']);
});
