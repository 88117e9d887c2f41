import * as z from 'zod';

export const idSchema = z.guid().toLowerCase();

/** An instant as the server sends it: UTC with milliseconds, so text order is time order. */
export const instantSchema = z.iso.datetime();

/** An instant as a caller may send it, with any offset. */
export const instantInput = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give the time with its offset, such as 2027-01-11T18:30:00Z',
  })
  .refine(value => value >= '2000' && value < '2100', {
    error: 'Choose a year between 2000 and 2099',
  })
  .transform(value => new Date(value).toISOString());

// PostgreSQL stores neither NUL nor half a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;

export function textInput(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(value => !unstorable.test(value), {
      error: 'This text holds a broken character. Type it again',
    });
}

export const MAX_PAGE_SIZE = 200;

export const pageInput = {
  cursor: z.string().max(200).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, `Use a limit of at most ${MAX_PAGE_SIZE}`)
    .default(100),
};

/** A list in a query string, where a single value arrives bare. */
export function listInput<Item extends z.ZodType>(
  item: Item,
): z.ZodType<z.output<Item>[], z.input<Item> | z.input<Item>[]> {
  return z
    .union([z.array(item).max(100), item])
    .transform(value => [value].flat() as z.output<Item>[]);
}

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

export function wholeList<Item>(items: Item[]): List<Item> {
  return {items, nextCursor: null};
}
