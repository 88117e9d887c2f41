import sharp from 'sharp';
import type {ReceivedCall} from './api';
import type {FaultMix, PlannedFault} from './faults';
import type {Account, Post, Slide} from './registry';
import type {StandIn} from './standIn';

export interface PublishedPost extends Post {
  externalId: string;
  permalink: string;
}

export interface SeededPost {
  caption?: string;
  /** JPEG files; several make a carousel. */
  images?: Buffer[];
  publishedAt?: Date;
}

/** What tests and the dev console can do to a stand-in. `account` is an external id or a handle. */
export interface Controls<
  Call extends string,
  ErrorName extends string,
  Behaviour,
> {
  url: string;
  close(): Promise<void>;
  /** Adds the account if it is new, and gives a fresh token, which by default never expires. */
  addAccount(account: {handle: string; expiresInMs?: number}): {
    externalId: string;
    accessToken: string;
  };
  accounts(): {externalId: string; handle: string; profileUrl: string}[];
  /** What was published through the API, oldest first: by one account, or by all. */
  published(account?: string): PublishedPost[];
  /** A post made on the network itself. */
  seedPost(account: string, post: SeededPost): Promise<PublishedPost>;
  deletePost(account: string, postId: string): void;
  calls(call?: Call, account?: string): ReceivedCall<Call>[];
  /** Ends every token of the account, so that only signing in again helps. */
  expireToken(account: string): void;
  /** Makes the account's tokens as old as if that much time had passed. */
  ageTokens(account: string, ms: number): void;
  failNext(fault: PlannedFault<Call, ErrorName>): void;
  /** New posts stay off the lists for this long. Zero also reveals those still hidden. */
  lagLists(ms: number): void;
  mixFaults(mix: FaultMix): void;
  clearFaults(): void;
  configure(behaviour: Partial<Behaviour & {latencyMs: number}>): void;
}

export function controlsOf<
  Call extends string,
  ErrorName extends string,
  Extra,
  Behaviour,
>({
  url,
  site,
  api,
  faults,
  registry,
  files,
  state,
  behaviour,
  close,
}: StandIn<Call, ErrorName, Extra, Behaviour>): Controls<
  Call,
  ErrorName,
  Behaviour
> {
  const describe = (
    {externalId, handle}: Account,
    post: Post,
  ): PublishedPost => ({
    ...post,
    externalId,
    permalink: url + site.postPath(handle, post.id),
  });

  async function keepPhoto(image: Buffer): Promise<Slide> {
    const {width, height} = await sharp(image).metadata();
    return {
      type: 'photo',
      file: files.keep(image, 'photo'),
      width,
      height,
      source: '',
    };
  }

  return {
    url,
    close,
    addAccount({handle, expiresInMs}) {
      const {externalId} = registry.ensure(handle);
      return {
        externalId,
        accessToken: registry.issue(
          {use: 'access', accountIds: [externalId]},
          expiresInMs ?? null,
        ),
      };
    },
    accounts: () =>
      registry.accounts().map(({externalId, handle}) => ({
        externalId,
        handle,
        profileUrl: `${url}/${handle}`,
      })),
    published: account =>
      (account ? [registry.get(account)] : registry.accounts())
        .flatMap(owner =>
          owner.posts
            .filter(post => !post.seeded)
            .map(post => describe(owner, post)),
        )
        .sort((a, b) => a.receivedAt - b.receivedAt),
    async seedPost(
      account,
      {caption = '', images = [], publishedAt = new Date()},
    ) {
      const owner = registry.get(account);
      const slides = await Promise.all(images.map(keepPhoto));
      const post = {
        id: registry.nextId(),
        caption,
        slides,
        receivedAt: publishedAt.getTime(),
        listedAt: 0,
        seeded: true,
      };
      owner.posts = [...owner.posts, post].sort(
        (a, b) => a.receivedAt - b.receivedAt,
      );
      return describe(owner, post);
    },
    deletePost(account, postId) {
      const owner = registry.get(account);
      owner.posts = owner.posts.filter(post => post.id !== postId);
      state.changed();
    },
    calls(call, account) {
      const externalId = account && registry.get(account).externalId;
      return api.calls.filter(
        received =>
          (!call || received.call === call) &&
          (!externalId || received.externalId === externalId),
      );
    },
    expireToken(account) {
      for (const token of registry.tokensOf(account)) {
        token.expiresAt = 0;
      }
    },
    ageTokens(account, ms) {
      for (const token of registry.tokensOf(account)) {
        token.issuedAt -= ms;
        token.expiresAt &&= token.expiresAt - ms;
      }
    },
    failNext: fault => faults.plan(fault),
    lagLists(ms) {
      faults.listLagMs = ms;
      for (const post of registry.accounts().flatMap(({posts}) => posts)) {
        post.listedAt = Math.min(post.listedAt, post.receivedAt + ms);
      }
    },
    mixFaults(mix) {
      faults.mix = mix;
    },
    clearFaults: () => faults.clear(),
    configure(changes) {
      Object.assign(behaviour, changes);
    },
  };
}
