import * as z from 'zod';
import {textInput} from '../api/fields';
import {
  MAX_LABEL_LENGTH,
  mustStartWord,
  searchable,
  searchWords,
} from './labels';
import {mediaItemSchema, type MediaItem} from './models';

export const mediaFilterSchema = z.object({
  type: mediaItemSchema.shape.type.optional(),
  usage: z.enum(['used', 'unused']).optional(),
  search: textInput(MAX_LABEL_LENGTH).optional(),
});
export type MediaFilter = z.infer<typeof mediaFilterSchema>;

/** The server's filter, for items that are already at hand. */
export function mediaMatcher({
  type,
  usage,
  search = '',
}: MediaFilter): (item: MediaItem) => boolean {
  const words = searchWords(search).map(word =>
    mustStartWord(word) ? ` ${word}` : word,
  );
  return item =>
    (!type || item.type === type) &&
    (!usage || item.usedCount > 0 === (usage === 'used')) &&
    words.every(word => ` ${searchable(item.label)}`.includes(word));
}

type Placed = Pick<MediaItem, 'createdAt' | 'id'>;

/** The Library's order. */
export function newestMediaFirst(a: Placed, b: Placed): number {
  const [first, second] = [a.createdAt + a.id, b.createdAt + b.id];
  return Number(first < second) - Number(first > second);
}
