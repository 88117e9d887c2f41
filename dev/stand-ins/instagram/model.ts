import type {Incoming} from '../network/api';
import type {Account, Slide} from '../network/registry';
import type {StandIn} from '../network/standIn';
import {refuse, type GraphError, type InstagramError} from './errors';

export const APP = {
  id: '1000000000000001',
  secret: 'stand-in-app-secret',
  configId: '2000000000000002',
};

export const VERSION = '/v27.0';

/** `process` is no call of its own: a fault planned for it befalls the next container. */
export type InstagramCall =
  | 'token'
  | 'refresh'
  | 'accounts'
  | 'profile'
  | 'quota'
  | 'create'
  | 'process'
  | 'attachCaption'
  | 'status'
  | 'publish'
  | 'list'
  | 'permalink';

export interface Container {
  accountId: string;
  caption: string;
  slides: Slide[];
  isChild: boolean;
  createdAt: number;
  /** Null if it is stuck. */
  readyAt: number | null;
  error?: GraphError;
  postId?: string;
  /** After "error, yet published" the container goes on saying FINISHED. */
  admitsPublished?: boolean;
}

export interface InstagramRecords {
  containers: Record<string, Container>;
}

export interface InstagramBehaviour {
  photoMs: number;
  videoMs: number;
  /** Posts for each account in 24 hours. */
  quota: number;
  /** What a second media_publish of one container does; Meta does not say. */
  secondPublish: 'error' | 'sameId' | 'duplicate';
  /** Of Unified Login's tokens; null for never. */
  tokenLifetimeMs: number | null;
  /** Instagram Login's replies are documented inside `data[]`, and seen flat. */
  wrapReplies: boolean;
  listCaptions: boolean;
}

export type Instagram = StandIn<
  InstagramCall,
  InstagramError,
  InstagramRecords,
  InstagramBehaviour
>;

/** The account, provided that the caller's token is alive and covers it. */
export function allowedAccount(
  {registry}: Instagram,
  {token, params}: Incoming,
  accountId = params.id ?? '',
): Account {
  if (!token) {
    refuse('tokenExpired');
  }
  return token.accountIds.includes(accountId)
    ? registry.get(accountId)
    : refuse('objectMissing');
}

/** The Graph API gives only the fields asked for, and refuses any that it lacks. */
export function pickFields(
  object: Record<string, unknown>,
  fields = 'id',
): object {
  return Object.fromEntries(
    ['id', ...fields.split(',')].map(field =>
      field in object ? [field, object[field]] : refuse('invalidParameter'),
    ),
  );
}

export function pageOf<Item extends {id: string}>(
  items: Item[],
  {params, request}: Incoming,
  describe: (item: Item) => Record<string, unknown>,
): object {
  const start = items.findIndex(item => item.id === params.after) + 1;
  const end = start + Math.min(Number(params.limit ?? 25), 100);
  const page = items.slice(start, end);
  const after = page.at(-1)?.id;
  return {
    data: page.map(item => pickFields(describe(item), params.fields)),
    paging: after && {
      cursors: {before: page[0]?.id, after},
      next:
        end < items.length
          ? `http://${request.host}${request.path}?after=${after}`
          : undefined,
    },
  };
}
