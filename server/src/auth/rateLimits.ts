import {getTableName} from 'drizzle-orm';
import type {Request, Response} from 'express';
import ipaddr from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError, SECOND_MS} from '@ninefold/core';
import {rateLimits} from '../db/schema/people';
import type {Services} from '../services';
import {allowances, type Allowance, type Limited} from './allowances';
import {keyedHash} from './codes';

interface Attempt extends Pick<Services, 'db' | 'settings'> {
  request: Request;
  response: Response;
  userId?: string;
  input: object;
}

// One customer of an IPv6 provider holds a whole block of addresses.
const IPV6_CUSTOMER_BYTES = 7;

function sourceOf({ip = ''}: Request): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  return ipaddr
    .process(ip)
    .toByteArray()
    .slice(0, IPV6_CUSTOMER_BYTES)
    .join('.');
}

function countersFor(
  {db, settings, request, userId, input}: Attempt,
  what: Limited,
): {limiter: RateLimiterPostgres; key: string}[] {
  const who = {
    ip: sourceOf(request),
    userId,
    email: 'email' in input && input.email,
  };
  return allowances[what].map(({by, tries, inMs}: Allowance) => ({
    key: keyedHash(settings, by.map(part => who[part]).join(' ')),
    limiter: new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: [what, ...by].join('.'),
      points: tries,
      duration: inMs / SECOND_MS,
    }),
  }));
}

const relativeTime = new Intl.RelativeTimeFormat('en');

function tooOften(
  {response}: Attempt,
  {msBeforeNext}: RateLimiterRes,
): ApiError {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / SECOND_MS));
  const minutes = Math.ceil(seconds / 60);
  const when =
    minutes > 60
      ? relativeTime.format(Math.ceil(minutes / 60), 'hour')
      : relativeTime.format(minutes, 'minute');
  response.set('Retry-After', String(seconds));
  return new ApiError(429, 'tooOften', `Too many tries. Try again ${when}`);
}

/** Counts a try, and refuses one too many. It takes its own connection: call it outside transactions. */
export async function countTry(attempt: Attempt, what: Limited): Promise<void> {
  for (const {limiter, key} of countersFor(attempt, what)) {
    await limiter.consume(key).catch((refusal: unknown) => {
      throw refusal instanceof RateLimiterRes
        ? tooOften(attempt, refusal)
        : refusal;
    });
  }
}

async function requireTriesLeft(
  attempt: Attempt,
  what: Limited,
): Promise<void> {
  for (const {limiter, key} of countersFor(attempt, what)) {
    const used = await limiter.get(key);
    if (used?.remainingPoints === 0) {
      throw tooOften(attempt, used);
    }
  }
}

/** Checks a password or a code, and counts the try only if `check` finds nothing. */
export async function limitGuesses<Found>(
  attempt: Attempt,
  what: Limited,
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  await requireTriesLeft(attempt, what);
  const found = await check();
  // Asked again, as guesses sent together all pass the first look.
  await (found ? requireTriesLeft : countTry)(attempt, what);
  return found;
}
