import {touch} from '@dr.pogodin/react-native-fs';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import type {HandOff} from '../handOff';
import {unsavedSlides} from '../slideFiles';
import {removeIfThere} from './files';
import {toFileUri} from './paths';
import {askFor} from './permissions';
import {copySlide} from './slideShelf';

/** Galleries sort by dates that count whole seconds. */
const SAVE_GAP_MS = 1000;

/** Saves from last to first, since pickers show the newest first. */
export const saveToGallery: HandOff['save'] = async request => {
  if (!(await askFor('save'))) {
    return 'denied';
  }
  for (const [index, slide] of unsavedSlides(request).reverse().entries()) {
    if (index > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, SAVE_GAP_MS));
    }
    const {id, type, fileName} = slide;
    const path = await copySlide(slide, fileName);
    try {
      // iOS dates an item by its file, and a copy keeps the day it was fetched.
      await touch(path, new Date(), new Date());
      const {node} = await CameraRoll.saveAsset(toFileUri(path), {type});
      request.onSaved({id, type, uri: node.image.uri});
    } finally {
      await removeIfThere(path);
    }
  }
  return 'saved';
};
