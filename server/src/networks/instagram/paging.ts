import * as z from 'zod';

export const pagingSchema = z
  .object({
    cursors: z.object({after: z.string().optional()}).optional(),
    next: z.string().optional(),
  })
  .optional();

/** The last page still carries cursors; only `next` says that more follows. */
export function nextCursor(
  paging: z.infer<typeof pagingSchema>,
): string | null {
  return (paging?.next && paging.cursors?.after) || null;
}
