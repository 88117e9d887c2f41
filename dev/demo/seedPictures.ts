import {DAY_MS} from '@ninefold/core';
import type {Client} from '../client';
import {drawPhoto, nthArtwork} from '../pictures/artwork';
import {drawVideo} from '../pictures/video';
import type {InstagramStandIn} from '../stand-ins/instagram';
import {pictures, VIDEO_LABEL} from './plan';

/** Uploads the pictures and the video, and returns their ids by label. */
export async function seedLibrary(
  owner: Client,
  workspaceId: string,
): Promise<Map<string, string>> {
  const clip = {
    scene: 'hills',
    palette: 'rose',
    width: 432,
    height: 540,
  } as const;
  const uploads = await Promise.all(
    Object.entries(pictures).map(async ([label, artwork]) => ({
      label,
      file: await drawPhoto(artwork),
    })),
  );
  const video = {
    label: VIDEO_LABEL,
    file: await drawVideo({...clip, seconds: 6}),
    poster: await drawPhoto(clip),
  };
  const ids = new Map<string, string>();
  // By label, so that the Library does not show one scene after another.
  for (const upload of [...uploads, video].sort((a, b) =>
    a.label.localeCompare(b.label),
  )) {
    ids.set(upload.label, (await owner.upload({...upload, workspaceId})).id);
  }
  return ids;
}

/** Posts from before the account came to Ninefold, for the planner to bring in. */
export async function seedOlderFeed(
  instagram: InstagramStandIn,
  handle: string,
): Promise<void> {
  for (let index = 0; index < 9; index++) {
    await instagram.seedPost(handle, {
      caption: `Postcard ${9 - index} from the harbour.`,
      images: [
        await drawPhoto({...nthArtwork(index + 13), width: 640, height: 800}),
      ],
      publishedAt: new Date(Date.now() - (15 + index * 3) * DAY_MS),
    });
  }
}
