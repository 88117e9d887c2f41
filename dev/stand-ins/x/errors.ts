import {STATUS_CODES} from 'node:http';
import {Refusal, type Answer, type Protocol} from '../network/api';

function problem(
  status: number,
  name: string | null,
  detail: string,
  extra = {},
): Answer {
  const type = name ? `https://api.x.com/2/problems/${name}` : 'about:blank';
  return {
    status,
    body: {type, title: STATUS_CODES[status], detail, status, ...extra},
  };
}

function invalid(message: string): Answer {
  return problem(
    400,
    'invalid-request',
    'One or more parameters to your request was invalid.',
    {errors: [{message}]},
  );
}

export const ERRORS = {
  invalidRequest: invalid('The request is not valid.'),
  invalidMedia: invalid('Your media IDs are invalid.'),
  imageRefused: invalid(
    'The image is over 5 MB, or its type is not recognized.',
  ),
  unauthorized: problem(401, null, 'Unauthorized'),
  creditsDepleted: problem(
    402,
    'credits-depleted',
    'Your account has no credits.',
    {billing_url: 'https://console.x.com'},
  ),
  spendCap: problem(
    403,
    'spend-cap-reached',
    'Your spend cap has been reached.',
  ),
  clientForbidden: problem(
    403,
    'client-forbidden',
    'This app is not enrolled.',
  ),
  duplicate: problem(
    403,
    null,
    'You are not allowed to create a Tweet with duplicate content.',
  ),
  missingScopes: problem(403, 'missing-scopes', 'Missing required scopes.', {
    missing_scopes: ['tweet.write'],
  }),
  unsupportedAuthentication: problem(
    403,
    'unsupported-authentication',
    'This kind of authentication is forbidden here.',
  ),
  accountLocked: problem(403, null, 'Your account is temporarily locked.'),
  tooLong: problem(403, null, 'Your Tweet text is too long.'),
  throttled: problem(429, null, 'Too Many Requests'),
  usageCapped: problem(
    429,
    'usage-capped',
    'Usage cap exceeded: Monthly product cap',
  ),
  idempotencyConflict: problem(
    409,
    'idempotency-conflict',
    'A request with this key is in progress.',
  ),
  idempotencyMismatch: problem(
    422,
    'idempotency-key-mismatch',
    'This key was used for another request.',
  ),
  unknown: problem(500, null, 'Something is broken.'),
  unavailable: problem(503, null, 'Service Unavailable'),
  badGateway: {status: 502, body: '<h1>Something went wrong.</h1>'},
  errorsOnly: {status: 200, body: {errors: [{title: 'Internal Error'}]}},
  invalidGrant: {
    status: 400,
    body: {
      error: 'invalid_request',
      error_description: 'Value passed for the token was invalid.',
    },
  },
  invalidClient: {
    status: 401,
    body: {
      error: 'unauthorized_client',
      error_description: 'Missing valid authorization header',
    },
  },
} satisfies Record<string, Answer>;

export type XError = keyof typeof ERRORS;

export const protocol: Protocol<XError> = {
  errorAnswer: error => ERRORS[error],
  pauseHeaders: pauseMs => ({
    'retry-after': String(Math.ceil(pauseMs / 1000)),
    'x-rate-limit-limit': '100',
    'x-rate-limit-remaining': '0',
    'x-rate-limit-reset': String(Math.ceil((Date.now() + pauseMs) / 1000)),
  }),
};

export function refuse(error: XError): never {
  throw new Refusal(ERRORS[error]);
}
