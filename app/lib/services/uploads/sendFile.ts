import {ApiError, MINUTE_MS, type MediaItem} from '@ninefold/core';
import {i18n} from '../../../locales';
import {asApiError} from '../../api/failures';
import type {Files} from '../../platform/files';
import {mediaReceived} from '../../store/media';
import {selectToken, signedOut} from '../../store/session';
import type {Upload} from '../../store/uploads';
import type {Basics} from '../basics';
import type {PreparedFile} from './prepareFile';

const STALL_MS = 30_000;
// The last bytes may still be in the system's buffers, and the file may wait its turn to be converted.
const ANSWER_MS = 2 * MINUTE_MS;

type Parcel = PreparedFile & Pick<Upload, 'id' | 'workspaceId' | 'label'>;

async function formOf(
  files: Files,
  {id, workspaceId, label, poster, file}: Parcel,
): Promise<FormData> {
  const form = new FormData();
  form.append('workspaceId', workspaceId);
  form.append('uploadId', id);
  form.append('label', label);
  // The system may have cleared the poster away, and the video can do without.
  await Promise.allSettled([poster && files.attach(form, 'poster', poster)]);
  await files.attach(form, 'file', file).catch(() => {
    throw new ApiError(400, 'fileGone', i18n.t('library.upload.fileGone'));
  });
  return form;
}

/** One try at an upload, given up if it stalls or `stop` is aborted. Rejects with an `ApiError`. */
export async function sendFile(
  {api, platform, store}: Basics,
  parcel: Parcel,
  stop: AbortController,
  onProgress: (sent: number) => void,
): Promise<MediaItem> {
  const token = selectToken(store.getState());
  const form = await formOf(platform.files, parcel);
  let patience = setTimeout(() => stop.abort(), STALL_MS);
  const isSameSession = (): boolean => selectToken(store.getState()) === token;
  try {
    const item = await api.upload(form, {
      token,
      idempotencyKey: parcel.id,
      signal: stop.signal,
      onProgress(sent) {
        clearTimeout(patience);
        patience = setTimeout(
          () => stop.abort(),
          sent < 1 ? STALL_MS : ANSWER_MS,
        );
        onProgress(sent);
      },
    });
    if (isSameSession()) {
      store.dispatch(mediaReceived([item]));
    }
    return item;
  } catch (caught) {
    const error = asApiError(caught);
    if (error.code === 'signedOut' && isSameSession()) {
      store.dispatch(signedOut('expired'));
    }
    throw error;
  } finally {
    clearTimeout(patience);
  }
}
