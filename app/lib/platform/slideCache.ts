import type {Slide} from './handOff';

const MAX_BYTES = 300 * 1024 * 1024;
const MAX_AGE_MS = 3 * 24 * 60 * 60 * 1000;

export interface CachedSlide {
  key: string;
  sizeBytes: number;
  fetchedAt: number;
}

/** Where a device puts fetched slides. */
export interface SlideShelf<Entry extends CachedSlide> {
  list(): Promise<Entry[]>;
  download(url: string, key: string): Promise<Entry>;
  remove(key: string): Promise<void>;
}

export interface SlideCache<Entry> {
  get(slide: Slide): Promise<Entry>;
  fetchAhead(slides: Slide[]): Promise<void>;
  forgetFetched(): Promise<void>;
}

export function createSlideCache<Entry extends CachedSlide>(
  shelf: SlideShelf<Entry>,
): SlideCache<Entry> {
  const underWay = new Map<string, Promise<Entry>>();

  async function findOrDownload({id, url}: Slide): Promise<Entry> {
    const entries = await shelf.list();
    return entries.find(({key}) => key === id) ?? shelf.download(url, id);
  }

  function get(slide: Slide): Promise<Entry> {
    const entry =
      underWay.get(slide.id) ??
      findOrDownload(slide).finally(() => underWay.delete(slide.id));
    underWay.set(slide.id, entry);
    return entry;
  }

  async function fillAndTrim(slides: Slide[]): Promise<void> {
    const wanted = new Set<string>();
    let bytes = 0;
    for (const slide of slides) {
      if (bytes < MAX_BYTES && !wanted.has(slide.id)) {
        wanted.add(slide.id);
        bytes += (await get(slide).catch(() => null))?.sizeBytes ?? 0;
      }
    }
    const others = (await shelf.list())
      .filter(({key}) => !wanted.has(key))
      .sort((a, b) => b.fetchedAt - a.fetchedAt);
    for (const {key, sizeBytes, fetchedAt} of others) {
      bytes += sizeBytes;
      if (bytes > MAX_BYTES || Date.now() - fetchedAt > MAX_AGE_MS) {
        await shelf.remove(key);
      }
    }
  }

  return {
    get,
    // Saving fetches whatever is missing, and reports a failure then.
    fetchAhead: slides => fillAndTrim(slides).catch(() => {}),
    async forgetFetched() {
      await Promise.all((await shelf.list()).map(({key}) => shelf.remove(key)));
    },
  };
}
