import {createStore, del, set, values} from 'idb-keyval';
import type {HandOff} from '../handOff';
import {createSlideCache, type CachedSlide} from '../slideCache';
import {SLIDE_FORMATS, unsavedSlides} from '../slideFiles';
import {fetchBlob} from './fetchBlob';

/** Browsers drop downloads that start in one burst. */
const DOWNLOAD_GAP_MS = 200;
const DOWNLOAD_LINK_LIFE_MS = 60_000;

interface CachedBlob extends CachedSlide {
  blob: Blob;
}

const shelf = createStore('ninefold-slides', 'slides');

const cache = createSlideCache<CachedBlob>({
  list: () => values(shelf),
  remove: key => del(key, shelf),
  async download(url, key) {
    const blob = await fetchBlob(url);
    const entry = {key, blob, sizeBytes: blob.size, fetchedAt: Date.now()};
    // With storage full, the slide can still be saved from memory.
    await set(key, entry, shelf).catch(() => {});
    return entry;
  },
});

async function download(file: File): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LINK_LIFE_MS);
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_GAP_MS));
}

/** A phone's share sheet is a page's only way into the gallery. */
async function share(
  files: File[],
): Promise<'shared' | 'cancelled' | 'refused'> {
  if (
    !matchMedia('(pointer: coarse)').matches ||
    !navigator.canShare?.({files})
  ) {
    return 'refused';
  }
  try {
    await navigator.share({files});
    return 'shared';
  } catch (error) {
    // It is refused over 50 MiB, or when fetching outlasted the tap.
    const closed = error instanceof DOMException && error.name === 'AbortError';
    return closed ? 'cancelled' : 'refused';
  }
}

export const handOff: HandOff = {
  fetchAhead: cache.fetchAhead,
  forgetFetched: cache.forgetFetched,

  async save(request) {
    const slides = await Promise.all(
      unsavedSlides(request).map(async slide => {
        const {blob} = await cache.get(slide);
        const type = SLIDE_FORMATS[slide.type].mimeType;
        return {...slide, file: new File([blob], slide.fileName, {type})};
      }),
    );
    const sharing = await share(slides.map(({file}) => file));
    if (sharing === 'cancelled') {
      return 'cancelled';
    }
    for (const {id, type, file} of slides) {
      if (sharing === 'refused') {
        await download(file);
      }
      request.onSaved({id, type, uri: file.name});
    }
    return 'saved';
  },

  async open({network, caption}) {
    // The noopener feature would hide whether the tab was blocked.
    const tab = window.open(
      network === 'photo'
        ? 'https://www.instagram.com/'
        : `https://x.com/intent/post?text=${encodeURIComponent(caption)}`,
    );
    if (!tab) {
      return 'blocked';
    }
    tab.opener = null;
    return 'opened';
  },
};
