import {
  ApiError,
  endpoints,
  fromWire,
  headersFor,
  type MediaItem,
} from '@ninefold/core';
import {i18n} from '../../locales';
import type {UploadOptions} from './api';
import {localError} from './failures';

/** By XMLHttpRequest, since fetch reports no progress. */
export async function httpUpload(
  apiUrl: string,
  form: FormData,
  {onProgress, signal, ...credentials}: UploadOptions,
): Promise<MediaItem> {
  const {method, path, output} = endpoints.uploadMedia;
  const request = new XMLHttpRequest();
  await new Promise((resolve, reject) => {
    const fail = (): void => reject(localError('unreachable'));
    request.open(method, apiUrl + path);
    for (const [name, value] of Object.entries(headersFor(credentials))) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({loaded, total}) =>
      onProgress(total > 0 ? Math.min(loaded / total, 1) : 0);
    request.onload = resolve;
    request.onerror = fail;
    request.onabort = fail;
    request.ontimeout = fail;
    signal?.addEventListener('abort', () => request.abort());
    request.send(form);
  });
  const isOwnAnswer = request
    .getResponseHeader('Content-Type')
    ?.includes('json');
  if (request.status === 413 && !isOwnAnswer) {
    // A proxy's limit. Taken for a lost connection, it would be tried for ever.
    throw new ApiError(413, 'tooLarge', i18n.t('library.upload.proxyLimit'));
  }
  return fromWire(output, request.status, request.responseText);
}
