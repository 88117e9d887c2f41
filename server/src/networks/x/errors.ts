import {MINUTE_MS} from '@ninefold/core';
import * as z from 'zod';
import {inDoubt, type Fault} from '../result';

interface Row extends Fault {
  status: number;
  /** Looked for in the whole body, as X names a problem in several places. */
  body?: RegExp;
}

export const THROTTLED: Fault = {
  action: 'wait',
  waitMs: 5 * MINUTE_MS,
  code: 'throttled',
  message: 'X asked for a pause, as this account has posted a lot.',
};

const TOKEN_REFUSED: Fault = {
  action: 'reconnect',
  code: 'token_refused',
  message: 'X no longer accepts this sign-in. Reconnect the account.',
};

const SERVER_FAULT: Fault = {
  action: 'retry',
  code: 'server_fault',
  message: 'X is having trouble.',
};

const APP_REFUSED: Fault = {
  action: 'fail',
  code: 'app_refused',
  message:
    "X refused this server's app. Ask whoever runs Ninefold to check it in the X developer console.",
};

/** The first row that fits decides. */
const TABLE: Row[] = [
  {status: 400, body: /invalid_grant|token was invalid/, ...TOKEN_REFUSED},
  {
    status: 400,
    body: /media ids? (is|are) invalid/i,
    action: 'retry',
    prepareAgain: true,
    onlyOnce: true,
    code: 'media_lost',
    message: 'X lost the photos before publishing them.',
  },
  {status: 401, body: /unauthorized_client|invalid_client/, ...APP_REFUSED},
  {status: 401, ...TOKEN_REFUSED},
  {
    status: 402,
    action: 'fail',
    code: 'credits_depleted',
    message:
      "This server's X credits have run out. Ask whoever runs Ninefold to buy more, then reschedule.",
  },
  {
    status: 403,
    body: /spend-cap-reached/,
    action: 'fail',
    code: 'spend_cap',
    message:
      'This server has reached its X spending cap. Ask whoever runs Ninefold to raise it, then reschedule.',
  },
  {status: 403, body: /client-forbidden/, ...APP_REFUSED},
  {
    status: 403,
    body: /duplicate content/,
    action: 'fail',
    suggestsLive: true,
    code: 'duplicate',
    message:
      'X says that this account has already posted this text. Change the text to post it again.',
  },
  {
    status: 403,
    body: /missing-scopes|unsupported-authentication/,
    action: 'reconnect',
    code: 'permission_missing',
    message:
      'Ninefold lacks permission to post to this account. Reconnect it and allow everything asked for.',
  },
  {
    status: 429,
    body: /usage-capped/,
    action: 'wait',
    waitMs: 60 * MINUTE_MS,
    code: 'usage_capped',
    message:
      'This server has used its monthly allowance on X. Ask whoever runs Ninefold to raise it.',
  },
  {status: 429, ...THROTTLED},
];

const problemSchema = z.object({
  detail: z.string().optional(),
  errors: z.array(z.object({message: z.string().optional()})).optional(),
});

function toFault({status: _status, body: _body, ...fault}: Row): Fault {
  return fault;
}

export function replyFault(
  status: number,
  json: unknown,
  publishing: boolean,
): Fault {
  const text = JSON.stringify(json ?? null);
  const row = TABLE.find(
    candidate =>
      candidate.status === status && (candidate.body?.test(text) ?? true),
  );
  if (row) {
    return toFault(row);
  }
  // A problem with the idempotency key means that X has met this post before.
  if (text.includes('problems/idempotency-')) {
    return inDoubt({...SERVER_FAULT, suggestsLive: true});
  }
  if (status < 400 || status === 408 || status >= 500) {
    return publishing ? inDoubt(SERVER_FAULT) : SERVER_FAULT;
  }
  const problem = problemSchema.safeParse(json).data;
  const reason =
    problem?.errors?.[0]?.message ?? problem?.detail ?? `Error ${status}.`;
  return {
    action: 'fail',
    code: 'refused',
    message: `X refused this. ${reason}`,
  };
}
