import {
  mediaMatcher,
  newestMediaFirst,
  type MediaFilter,
  type MediaItem,
} from '@ninefold/core';
import {selectMedia} from '../../store/media';
import type {Basics} from '../basics';
import {takeListed} from './loadMedia';

const PAGE_SIZE = 90;

/** Where the pages read so far end. Null once the last one has been read. */
export type Edge = {item: MediaItem; cursor: string} | null;

export interface LibraryPager {
  /** Reads again as many pages as have been read. */
  refresh(): Promise<Edge>;
  readMore(): Promise<Edge>;
}

export function isBeyond(edge: Edge, item: MediaItem): boolean {
  return edge !== null && newestMediaFirst(item, edge.item) > 0;
}

export function createLibraryPager(
  basics: Basics,
  workspaceId: string,
  filter: MediaFilter,
): LibraryPager {
  const matches = mediaMatcher(filter);
  let edge: Edge = null;
  let pages = 1;
  let lastRead: Promise<unknown> = Promise.resolve();

  async function readPage(after: Edge): Promise<Edge> {
    const cached = selectMedia(basics.store.getState());
    const {items, nextCursor} = await basics.request('listMedia', {
      ...filter,
      workspaceId,
      cursor: after?.cursor,
      limit: PAGE_SIZE,
    });
    const last = items.at(-1);
    const end = last && nextCursor ? {item: last, cursor: nextCursor} : null;
    const expected = cached.filter(
      item =>
        item.workspaceId === workspaceId &&
        (!after || isBeyond(after, item)) &&
        !isBeyond(end, item) &&
        matches(item),
    );
    takeListed(
      basics,
      items,
      expected.map(({id}) => id),
    );
    return end;
  }

  function inTurn(read: () => Promise<Edge>): Promise<Edge> {
    const result = lastRead.then(read, read).then(end => (edge = end));
    lastRead = result;
    return result;
  }

  return {
    refresh: () =>
      inTurn(async () => {
        let end = await readPage(null);
        for (let page = 1; end && page < pages; page++) {
          end = await readPage(end);
        }
        return end;
      }),
    readMore: () =>
      inTurn(async () => {
        const end = edge && (await readPage(edge));
        pages += 1;
        return end;
      }),
  };
}
