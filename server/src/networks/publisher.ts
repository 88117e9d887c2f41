import type {Fault, NetworkResult} from './result';

export interface AccountAccess {
  externalId: string;
  handle: string;
  accessToken: string;
}

export interface Slide {
  type: 'photo' | 'video';
  /** A public link, signed for this prepare. */
  url: string;
  /** The same file on this server's disk. */
  path: string;
}

export interface PostContent {
  caption: string;
  slides: Slide[];
}

/** The network's own notes on one post (container or media ids), stored as JSON. */
export type Prepared = Record<string, unknown>;

export interface Preparation {
  prepared: Prepared;
  /** False while the network is still processing: call `prepare` again later. */
  ready: boolean;
}

export interface LivePost {
  externalPostId: string;
  /** Null where it takes another call: see `permalink`. */
  permalink: string | null;
  /** What the network says that it left out. */
  flaw?: Pick<Fault, 'code' | 'message'>;
}

export interface Sighting {
  /** Recent posts on the account that could be this one. */
  matches: LivePost[];
  /** The network says that it published this, whether or not its list shows it yet. */
  knownLive: boolean;
}

export interface NetworkPublisher {
  /** Takes the next steps towards ready without sleeping. Safe to repeat. */
  prepare(
    access: AccountAccess,
    content: PostContent,
    prepared: Prepared | null,
  ): Promise<NetworkResult<Preparation>>;
  /** Makes the one publish call, and sends nothing after `deadline`. */
  commit(
    access: AccountAccess,
    caption: string,
    prepared: Prepared,
    deadline: Date,
  ): Promise<NetworkResult<LivePost>>;
  /** Read-only: looks for a post whose publish call went at `sentAt`. */
  check(
    access: AccountAccess,
    caption: string,
    prepared: Prepared,
    sentAt: Date,
  ): Promise<NetworkResult<Sighting>>;
  permalink(
    access: AccountAccess,
    externalPostId: string,
  ): Promise<NetworkResult<string>>;
}

/** How far a network's clock may be behind ours when `check` compares times. */
export const CLOCK_SKEW_MS = 30_000;
