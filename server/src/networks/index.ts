import {createInstagram, type InstagramAdapter} from './instagram';
import {instagramSettings, type InstagramSettings} from './instagram/settings';
import type {NetworkAdapter} from './network';
import {createX} from './x';
import {xSettings, type XSettings} from './x/settings';

export const networkSettings = {...instagramSettings.shape, ...xSettings.shape};

/** One adapter for each value of an account's `network`. */
export interface Networks {
  photo: InstagramAdapter;
  shorttext: NetworkAdapter;
}

export function createNetworks(
  settings: InstagramSettings & XSettings,
): Networks {
  return {photo: createInstagram(settings), shorttext: createX(settings)};
}
