import {sql} from 'drizzle-orm';
import {customType} from 'drizzle-orm/pg-core';

/** A timestamp that reads and writes as the ISO text that the API uses. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export const now = sql`now()`;
