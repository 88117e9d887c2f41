import {ApiError, type List} from '@ninefold/core';
import type * as z from 'zod';

/** Makes a page of rows that were read with a limit one higher. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  sortKey: (last: Row) => unknown,
): List<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last
    ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url')
    : null;
  return {items, nextCursor};
}

export function readCursor<Key>(cursor: string, sortKey: z.ZodType<Key>): Key {
  try {
    return sortKey.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ApiError(
      400,
      'invalidCursor',
      'That cursor is not from this list',
    );
  }
}
