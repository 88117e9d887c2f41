import ImageResizer from '@bam.tech/react-native-image-resizer';
import ImageEditor from '@react-native-community/image-editor';
import {Platform} from 'react-native';
import {createThumbnail} from 'react-native-create-thumbnail';
import type {DeviceFile, Imaging} from '../files';
import {JPEG_QUALITY, POSTER_SIDE, jpegName, largestThatFits} from '../jpeg';
import {describeFile, files, pathOf, uriOf} from './files';

async function resize(photo: DeviceFile, side: number): Promise<DeviceFile> {
  // As a JPEG, a PNG's transparent parts would turn black on Android.
  const isPng = photo.mimeType === 'image/png';
  const {path} = await ImageResizer.createResizedImage(
    uriOf(photo),
    side,
    side,
    isPng ? 'PNG' : 'JPEG',
    JPEG_QUALITY * 100,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
  return isPng
    ? describeFile(path, photo.name, photo.mimeType)
    : describeFile(path, jpegName(photo.name), 'image/jpeg');
}

export const imaging: Imaging = {
  shrink: (photo, maxBytes) =>
    largestThatFits(maxBytes, side => resize(photo, side), files.discard),

  async poster(video) {
    try {
      const {path} = await createThumbnail({
        // Its iOS half reads only a path, and its Android half only a URI.
        url: Platform.OS === 'ios' ? pathOf(video) : uriOf(video),
        maxWidth: POSTER_SIDE,
        maxHeight: POSTER_SIDE,
      });
      return await describeFile(path, jpegName(video.name), 'image/jpeg');
    } catch {
      return null;
    }
  },

  async crop(url, {x, y, width, height}) {
    const {path} = await ImageEditor.cropImage(url, {
      offset: {x, y},
      size: {width, height},
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    return describeFile(path, 'crop.jpg', 'image/jpeg');
  },
};
