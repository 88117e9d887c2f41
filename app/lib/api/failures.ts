import {ApiError} from '@ninefold/core';
import {i18n} from '../../locales';

/** A failure that is not the server's own answer. Its status is 0. */
export function localError(
  code:
    'unreachable' | 'timeout' | 'badAnswer' | 'storageFull' | 'postNowOffline',
): ApiError {
  return new ApiError(0, code, i18n.t(`sync.${code}`));
}

/** A proxy's error page or a Wi-Fi sign-in page says nothing about the request. */
export function asApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : localError('badAnswer');
}

/** The server said no, and would again. Anything else is worth sending later. */
export function isRefusal({status}: ApiError): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}
