import {ApiError, type MediaItem} from '@ninefold/core';
import {i18n} from '../../../locales';
import {asApiError, isRefusal} from '../../api/failures';
import {codecWarning} from '../../helpers/mediaWords';
import {selectMedia} from '../../store/media';
import {
  remarkAdded,
  uploadChanged,
  uploadLeft,
  type PendingUpload,
  type Upload,
} from '../../store/uploads';
import type {Basics} from '../basics';
import {isVideo, prepareFile, type PreparedFile} from './prepareFile';
import {sendFile} from './sendFile';
import {forgetUpload, isStillStored} from './uploadStorage';

/** Long enough to see that it reached 100%. */
const ARRIVAL_SHOWN_MS = 700;

/** Sees one upload to its end. */
export interface Courier {
  /** One try. Never rejects. */
  deliver(): Promise<'ended' | 'later'>;
  /** Stops for good, but leaves what is stored for the next sign-in. */
  halt(): void;
  cancel(): Promise<void>;
}

function refusalWords(name: string, {message, details}: ApiError): string {
  // The name is ours, since phones send it percent-encoded and resizing changes its ending.
  return typeof details.cause === 'string'
    ? i18n.t('library.upload.refusedForCause', {name, cause: details.cause})
    : i18n.t('library.upload.refused', {name, reason: message});
}

export function createCourier(
  basics: Basics,
  upload: Upload,
  isStored: boolean,
): Courier {
  const {store, platform} = basics;
  const {id, file} = upload;
  let prepared: PreparedFile | undefined;
  let attempt: AbortController | undefined;
  let isHalted = false;

  function show(changes: Partial<PendingUpload>): void {
    if (!isHalted) {
      store.dispatch(uploadChanged({...changes, id}));
    }
  }

  function halt(): void {
    isHalted = true;
    attempt?.abort();
  }

  async function cancel(): Promise<void> {
    halt();
    store.dispatch(uploadLeft(id));
    const copies = [prepared?.file, prepared?.poster];
    await Promise.allSettled([
      forgetUpload(platform, upload),
      ...copies.map(
        copy => copy && copy !== file && platform.files.discard(copy),
      ),
    ]);
  }

  async function prepare(): Promise<PreparedFile> {
    const ready = await prepareFile(platform.imaging, file);
    const picture = isVideo(file) ? ready.poster : ready.file;
    if (picture) {
      show({
        previewUri: await platform.files
          .previewUri(picture)
          .catch(() => undefined),
      });
    }
    return ready;
  }

  async function send(stop: AbortController): Promise<MediaItem> {
    prepared ??= await prepare();
    return sendFile(basics, {...upload, ...prepared}, stop, progress =>
      show({stage: 'sending', progress}),
    );
  }

  function arrive(item: MediaItem): void {
    show({stage: 'arrived', progress: 1});
    const message = codecWarning(item, file.name);
    if (message) {
      store.dispatch(remarkAdded({id, message, tone: 'warning'}));
    }
    setTimeout(() => isHalted || cancel(), ARRIVAL_SHOWN_MS);
  }

  async function fail(error: ApiError): Promise<'ended' | 'later'> {
    if (isStored && !isRefusal(error)) {
      show({stage: 'waiting', progress: 0});
      return 'later';
    }
    const reason = isRefusal(error)
      ? error
      : new ApiError(0, 'noRoom', i18n.t('library.upload.noRoom'));
    store.dispatch(
      remarkAdded({
        id,
        message: refusalWords(file.name, reason),
        tone: 'danger',
      }),
    );
    await cancel();
    return 'ended';
  }

  async function deliver(): Promise<'ended' | 'later'> {
    attempt = new AbortController();
    try {
      // After a lost answer, the item may have come by the live channel or with a list.
      const known = selectMedia(store.getState()).find(
        item => item.uploadId === id,
      );
      const endedInOtherTab =
        isStored && !(await isStillStored(platform, upload));
      if (known || !endedInOtherTab) {
        arrive(known ?? (await send(attempt)));
      } else {
        await cancel();
      }
      return 'ended';
    } catch (error) {
      return isHalted ? 'ended' : fail(asApiError(error));
    }
  }

  return {deliver, halt, cancel};
}
