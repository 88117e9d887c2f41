import {sql, type SQL} from 'drizzle-orm';
import {integer, jsonb, text, uuid, type PgColumn} from 'drizzle-orm/pg-core';
import type {Prepared} from '../../networks/publisher';
import type {Fault} from '../../networks/result';
import {instant} from '../columns';

/** `start` is a post's first prepare, and `link` fetches its address once it is live. */
export type Step = 'start' | 'prepare' | 'commit' | 'check' | 'link';

/** What is known of publish calls that got no clear answer. */
export interface Doubt {
  /** When the first of them went. */
  since: string;
  /** The answer to the latest; null if its worker died. */
  fault: Fault | null;
  /** How often the network has been searched in vain. */
  looks: number;
}

/** The columns of a post that the publisher keeps. */
export const publishingColumns = {
  externalPostId: text(),
  permalink: text(),
  publishedAt: instant(),
  errorCode: text(),
  errorMessage: text(),
  attempts: integer().notNull().default(0),
  nextAttemptAt: instant(),
  step: text().$type<Step>(),
  /** When to take `step`. While a worker holds the post, when its lease ends. */
  lookAt: instant(),
  /** Names the lease. A worker's result counts only while this is unchanged. */
  claim: uuid(),
  prepared: jsonb().$type<Prepared>(),
  preparedAt: instant(),
  /** Since when the account's later posts have been waiting for this one. */
  turnAt: instant(),
  /** Set from just before a publish call until its fate is known. */
  sentAt: instant(),
  doubt: jsonb().$type<Doubt>(),
  /** The codes of the faults met so far. Starts afresh at the due time. */
  faults: text().array().notNull().default([]),
};

type Columns<Name extends string> = Record<Name, PgColumn>;

/** What a post needs next, if anything. Being scheduled is enough, so no post depends on a job. */
export function nextStepOf({
  status,
  publishMode,
  step,
}: Columns<'status' | 'publishMode' | 'step'>): SQL<Step | 'notify' | null> {
  return sql`(case when ${status} = 'scheduled' and ${publishMode} = 'notify' then 'notify' when ${status} = 'scheduled' then coalesce(${step}, 'start') when ${status} = 'publishing' or ${step} = 'link' then ${step} end)`;
}

export function nextLookOf({
  lookAt,
  scheduledAt,
}: Columns<'lookAt' | 'scheduledAt'>): SQL<string> {
  return sql`coalesce(${lookAt}, ${scheduledAt})`;
}

/** Whether a post has yet to go out by itself. */
export function isInLine({
  status,
  publishMode,
}: Columns<'status' | 'publishMode'>): SQL<boolean> {
  return sql`${publishMode} = 'auto' and ${status} in ('scheduled', 'publishing')`;
}
