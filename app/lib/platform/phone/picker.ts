import {launchImageLibrary} from 'react-native-image-picker';
import type {Picker} from '../mediaSources';
import {describeFile} from './files';
import {askFor} from './permissions';

export const picker: Picker = {
  async pick() {
    if (!(await askFor('pick'))) {
      return {outcome: 'denied'};
    }
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit: 0,
      // iOS then hands over JPEG and H.264, which every teammate's device shows.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      return {outcome: 'denied'};
    }
    if (errorCode) {
      throw new Error(errorMessage ?? 'The gallery could not be read.');
    }
    const files = await Promise.all(
      assets.flatMap(({uri, fileName, type}) =>
        uri ? [describeFile(uri, fileName ?? 'media', type ?? '')] : [],
      ),
    );
    return files.length > 0
      ? {outcome: 'picked', files}
      : {outcome: 'cancelled'};
  },
};
