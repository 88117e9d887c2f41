import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {HandOff, OpenRequest} from '../handOff';
import {SLIDE_FORMATS} from '../slideFiles';
import {toFileUri} from './paths';
import {copySlide} from './slideShelf';

const APPS = {
  photo: {scheme: 'instagram://app', androidPackage: 'com.instagram.android'},
  shorttext: {scheme: 'twitter://post', androidPackage: 'com.twitter.android'},
};

async function isInstalled(network: OpenRequest['network']): Promise<boolean> {
  const {scheme, androidPackage} = APPS[network];
  return Platform.OS === 'android'
    ? (await Share.isPackageInstalled(androidPackage)).isInstalled
    : Linking.canOpenURL(scheme);
}

/** Instagram takes one item; several would land in Stories, or be dropped. */
async function itemToShare({
  slides: [slide, ...others],
  saved,
}: OpenRequest): Promise<{url: string; type: string} | null> {
  if (!slide || others.length > 0) {
    return null;
  }
  const {extension, mimeType} = SLIDE_FORMATS[slide.type];
  // iOS wants the gallery item's id, and Android a file in our cache folder.
  const url =
    Platform.OS === 'ios'
      ? saved.find(({id}) => id === slide.id)?.uri
      : await copySlide(slide, `${slide.id}.${extension}`).then(
          toFileUri,
          () => undefined,
        );
  return url ? {url, type: mimeType} : null;
}

async function openInstagram(request: OpenRequest): Promise<void> {
  const item = await itemToShare(request);
  if (item) {
    await Share.shareSingle({social: Social.Instagram, ...item});
  } else if (Platform.OS === 'ios') {
    await Linking.openURL(APPS.photo.scheme);
  } else {
    // Android hands Instagram's own web address to the installed app.
    await Linking.openURL('https://www.instagram.com/');
  }
}

export const openNetworkApp: HandOff['open'] = async request => {
  // Without the app, the library opens a store page or reports success anyway.
  if (!(await isInstalled(request.network))) {
    return 'missing';
  }
  if (request.network === 'photo') {
    await openInstagram(request);
  } else {
    const message = encodeURIComponent(request.caption);
    await Linking.openURL(`${APPS.shorttext.scheme}?message=${message}`);
  }
  return 'opened';
};
