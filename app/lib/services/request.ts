import {
  ApiError,
  type EndpointName,
  type InputOf,
  type OutputOf,
} from '@ninefold/core';
import type {Api} from '../api/api';
import {asApiError, localError} from '../api/failures';
import {onlineChanged, selectIsOnline} from '../store/connection';
import {selectToken, signedOut} from '../store/session';
import type {AppStore} from '../store/store';

const TIMEOUT_MS = 15_000;

/** Calls the server as the signed-in user. Rejects with an `ApiError`, whose message is fit to show. */
export type Request = <Name extends EndpointName>(
  name: Name,
  input: InputOf<Name>,
  idempotencyKey?: string,
) => Promise<OutputOf<Name>>;

export function createRequest(api: Api, {store}: AppStore): Request {
  function setOnline(isOnline: boolean): void {
    if (selectIsOnline(store.getState()) !== isOnline) {
      store.dispatch(onlineChanged(isOnline));
    }
  }

  return async (name, input, idempotencyKey) => {
    const token = selectToken(store.getState());
    const isSameSession = (): boolean =>
      selectToken(store.getState()) === token;
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), TIMEOUT_MS);
    try {
      const output = await api.call(name, input, {
        token,
        idempotencyKey,
        signal: patience.signal,
      });
      setOnline(true);
      if (output !== undefined && !isSameSession()) {
        // One user's late answer must not land in the next one's cache.
        // An empty one may: deleting an account can end its session before it answers.
        throw new ApiError(401, 'signedOut', '');
      }
      return output;
    } catch (caught) {
      const error = patience.signal.aborted
        ? localError('timeout')
        : asApiError(caught);
      setOnline(error.status !== 0);
      if (error.code === 'signedOut' && token && isSameSession()) {
        store.dispatch(signedOut('expired'));
      }
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}
