import {Faults} from '../network/faults';
import type {XError} from './errors';
import type {XCall} from './model';

export function xFaults(): Faults<XCall, XError> {
  return new Faults<XCall, XError>(
    [
      {call: 'refresh', error: 'unavailable'},
      {call: 'upload', error: 'unknown'},
      {call: 'upload', error: 'dropped', yetDone: true},
      {call: 'publish', error: 'dropped'},
      {call: 'publish', error: 'dropped', yetDone: true},
      {call: 'publish', error: 'unknown', yetDone: true},
      {call: 'publish', error: 'badGateway', yetDone: true},
      {call: 'publish', error: 'unavailable'},
      {call: 'publish', error: 'throttled', retryAfterMs: 1000},
      {call: 'publish', delayMs: 500},
      {call: 'list', error: 'unavailable'},
      {call: 'list', error: 'errorsOnly'},
    ],
    [{call: 'publish', error: 'accountLocked'}],
  );
}
