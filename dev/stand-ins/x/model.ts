import type {Answer, Incoming} from '../network/api';
import type {Account, Slide} from '../network/registry';
import type {StandIn} from '../network/standIn';
import {refuse, type XError} from './errors';

export const CLIENT = {id: 'stand-in-client', secret: 'stand-in-client-secret'};

export type XCall =
  'token' | 'refresh' | 'profile' | 'upload' | 'publish' | 'list';

export interface XRecords {
  uploads: Record<string, {accountId: string; expiresAt: number; slide: Slide}>;
  /** By account and Idempotency-Key. */
  replies: Record<string, {request: string; answer: Answer}>;
}

export interface XBehaviour {
  /** X silently ignores Idempotency-Key unless it has enabled it for the app. */
  idempotency: boolean;
  refuseDuplicates: boolean;
  tokenLifetimeMs: number;
}

export type X = StandIn<XCall, XError, XRecords, XBehaviour>;

export function signedInAccount({registry}: X, {token}: Incoming): Account {
  return registry.get(token?.accountIds[0] ?? refuse('unauthorized'));
}
