import {sql, type Column, type SQL} from 'drizzle-orm';

/** Like `inArray` with one parameter in all, which is far cheaper for hundreds of ids. */
export function isAnyOf(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param([...new Set(ids)])}::uuid[])`;
}
