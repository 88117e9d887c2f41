import {Faults} from '../network/faults';
import type {InstagramError} from './errors';
import type {InstagramCall} from './model';

export function instagramFaults(): Faults<InstagramCall, InstagramError> {
  return new Faults<InstagramCall, InstagramError>(
    [
      {call: 'quota', error: 'unavailable'},
      {call: 'create', error: 'mediaUnreachable'},
      {call: 'create', error: 'unknown'},
      {call: 'create', error: 'dropped', yetDone: true},
      {call: 'create', error: 'businessThrottled', retryAfterMs: 1000},
      {call: 'process', error: 'uploadFailed'},
      {call: 'status', error: 'badGateway'},
      {call: 'status', error: 'dropped'},
      {call: 'publish', error: 'dropped'},
      {call: 'publish', error: 'dropped', yetDone: true},
      {call: 'publish', error: 'spam', yetDone: true},
      {call: 'publish', error: 'unknown', yetDone: true},
      {call: 'publish', error: 'badGateway', yetDone: true},
      {call: 'publish', error: 'unavailable'},
      {call: 'publish', error: 'notReady'},
      {call: 'publish', error: 'containerMissing'},
      {call: 'publish', error: 'throttled', retryAfterMs: 1000},
      {call: 'publish', delayMs: 500},
      {call: 'list', error: 'unavailable'},
      {call: 'list', error: 'dropped'},
      {call: 'permalink', error: 'unknown'},
    ],
    [
      {call: 'process', error: 'stuck'},
      {call: 'publish', error: 'spam'},
      {call: 'publish', error: 'restricted'},
    ],
  );
}
