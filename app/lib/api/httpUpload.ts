import {
  ApiError,
  endpoints,
  fromWire,
  headersFor,
  type MediaItem,
} from '@ninefold/core';
import {i18n} from '../../locales';
import type {UploadOptions} from './api';
import {sendByXhr} from './send';

export async function httpUpload(
  apiUrl: string,
  form: FormData,
  {onProgress, signal, ...credentials}: UploadOptions,
): Promise<MediaItem> {
  const {method, path, output} = endpoints.uploadMedia;
  const {status, text, contentType} = await sendByXhr(apiUrl + path, {
    method,
    headers: headersFor(credentials),
    body: form,
    signal,
    onProgress,
  });
  const isOwnAnswer = contentType?.includes('json');
  if (status === 413 && !isOwnAnswer) {
    // A proxy's limit. Taken for a lost connection, it would be tried for ever.
    throw new ApiError(413, 'tooLarge', i18n.t('library.upload.proxyLimit'));
  }
  return fromWire(output, status, text);
}
