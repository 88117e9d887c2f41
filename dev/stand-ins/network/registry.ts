import {randomBytes} from 'node:crypto';
import type {SavedState} from './savedState';

export interface Slide {
  type: 'photo' | 'video';
  /** The SHA-256 of the bytes received, and an extension. */
  file: string;
  width: number;
  height: number;
  /** The link that Instagram downloaded, or X's media key. */
  source: string;
}

export interface Post {
  id: string;
  caption: string;
  slides: Slide[];
  /** When the publish call arrived, in milliseconds. */
  receivedAt: number;
  /** When the account's list starts to show it. */
  listedAt: number;
  /** Made on the network itself, not through its API. */
  seeded?: boolean;
}

export interface Account {
  externalId: string;
  handle: string;
  /** Oldest first. */
  posts: Post[];
}

export interface Token {
  use: 'access' | 'refresh' | 'code';
  accountIds: string[];
  issuedAt: number;
  expiresAt: number | null;
  /** For a code: the query of the sign-in page that gave it. */
  asked?: Record<string, string>;
}

export interface Records {
  lastId: number;
  accounts: Record<string, Account>;
  tokens: Record<string, Token>;
}

/** Accounts, their posts and their tokens, which every network has. */
export class Registry {
  private readonly byHandle: Map<string, Account>;

  constructor(private readonly state: SavedState<Records>) {
    this.byHandle = new Map(
      this.accounts().map(account => [account.handle, account]),
    );
  }

  /** Seventeen digits, so a client that treats an id as a number breaks here too. */
  nextId(): string {
    this.state.changed();
    return `178414${String(++this.state.data.lastId).padStart(11, '0')}`;
  }

  accounts(): Account[] {
    return Object.values(this.state.data.accounts);
  }

  find(idOrHandle: string): Account | undefined {
    const {accounts} = this.state.data;
    return Object.hasOwn(accounts, idOrHandle)
      ? accounts[idOrHandle]
      : this.byHandle.get(idOrHandle);
  }

  get(idOrHandle: string): Account {
    const account = this.find(idOrHandle);
    if (!account) {
      throw new Error(`The stand-in has no account ${idOrHandle}.`);
    }
    return account;
  }

  ensure(handle: string): Account {
    const account = this.byHandle.get(handle) ?? {
      externalId: this.nextId(),
      handle,
      posts: [],
    };
    this.state.data.accounts[account.externalId] = account;
    this.byHandle.set(handle, account);
    return account;
  }

  issue(
    token: Pick<Token, 'use' | 'accountIds' | 'asked'>,
    lifetimeMs: number | null,
  ): string {
    const secret = `${token.use}-${randomBytes(18).toString('hex')}`;
    const issuedAt = Date.now();
    this.state.data.tokens[secret] = {
      ...token,
      issuedAt,
      expiresAt: lifetimeMs === null ? null : issuedAt + lifetimeMs,
    };
    this.state.changed();
    return secret;
  }

  liveToken(use: Token['use'], secret = ''): Token | undefined {
    const token = this.state.data.tokens[secret];
    return token?.use === use && (token.expiresAt ?? Infinity) > Date.now()
      ? token
      : undefined;
  }

  /** For codes and refresh tokens, which work once. */
  spend(use: Token['use'], secret = ''): Token | undefined {
    const token = this.liveToken(use, secret);
    if (token) {
      delete this.state.data.tokens[secret];
    }
    return token;
  }

  tokensOf(idOrHandle: string): Token[] {
    const {externalId} = this.get(idOrHandle);
    this.state.changed();
    return Object.values(this.state.data.tokens).filter(token =>
      token.accountIds.includes(externalId),
    );
  }
}

/** What the API lists, newest first. */
export function listedPosts({posts}: Account): Post[] {
  return posts.filter(post => post.listedAt <= Date.now()).reverse();
}
