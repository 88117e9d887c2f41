import {LIVE_HEARTBEAT_MS, type LiveEvent} from '@ninefold/core';
import {pauseAfter} from '../../helpers/backoff';
import {liveEventHeard, onlineChanged} from '../../store/connection';
import {selectToken, signedOut} from '../../store/session';
import type {Basics} from '../basics';

const SILENCE_MS = LIVE_HEARTBEAT_MS * 1.5;

export interface LiveUpdates {
  /** Opens the channel for the signed-in user, unless it is open. */
  connect(): void;
  disconnect(): void;
}

export function createLiveUpdates({api, store}: Basics): LiveUpdates {
  let close: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function disconnect(): void {
    clearTimeout(timer);
    close?.();
    close = undefined;
  }

  function reconnectSoon(): void {
    disconnect();
    timer = setTimeout(connect, pauseAfter(failures++));
  }

  // A connection that died in a tunnel or during sleep closes without a word.
  function expectMore(): void {
    clearTimeout(timer);
    timer = setTimeout(reconnectSoon, SILENCE_MS);
  }

  function onEvent(event: LiveEvent): void {
    failures = 0;
    expectMore();
    store.dispatch(onlineChanged(true));
    store.dispatch(liveEventHeard(event));
  }

  function connect(): void {
    const token = selectToken(store.getState());
    if (!token || close) {
      return;
    }
    expectMore();
    close = api.listen(token, {
      onEvent,
      onClose: reason =>
        reason === 'signedOut'
          ? store.dispatch(signedOut('expired'))
          : reconnectSoon(),
    });
  }

  return {connect, disconnect};
}
