import {MINUTE_MS} from '@ninefold/core';
import * as z from 'zod';
import {inDoubt, type Fault} from '../result';

interface Row extends Fault {
  subcodes?: number[];
  codes?: number[];
  /** Instagram is known, or feared, to publish despite this answer. */
  unclear?: boolean;
}

const PERMISSION_CODES = Array.from({length: 100}, (_, index) => 200 + index);

export const THROTTLED: Fault = {
  action: 'wait',
  waitMs: 5 * MINUTE_MS,
  code: 'throttled',
  message: 'Instagram asked for a pause, as this account has made many calls.',
};

export const QUOTA_SPENT: Fault = {
  action: 'wait',
  waitMs: 10 * MINUTE_MS,
  code: 'quota_spent',
  message:
    "This account has reached Instagram's limit of automatic posts for 24 hours. Wait, or post by hand.",
};

export const CONTAINER_LOST: Fault = {
  action: 'retry',
  prepareAgain: true,
  code: 'container_lost',
  message: 'Instagram lost the media before publishing it.',
};

const SERVER_FAULT: Row = {
  subcodes: [2207001],
  codes: [1, 2],
  unclear: true,
  action: 'retry',
  code: 'server_fault',
  message: 'Instagram is having trouble.',
};

const TABLE: Row[] = [
  {
    codes: [190, 102],
    action: 'reconnect',
    code: 'token_refused',
    message: 'Instagram no longer accepts this sign-in. Reconnect the account.',
  },
  {
    codes: [10, ...PERMISSION_CODES],
    action: 'reconnect',
    code: 'permission_missing',
    message:
      'Ninefold lacks permission to publish to this account. Reconnect it and allow everything asked for.',
  },
  {
    subcodes: [33],
    action: 'reconnect',
    code: 'not_found',
    message:
      'Instagram does not show this account to this sign-in. Reconnect it.',
  },
  {
    subcodes: [2207050],
    codes: [25],
    action: 'fail',
    code: 'account_restricted',
    message:
      'Instagram has restricted this account. Open the Instagram app, follow the steps there, then reschedule.',
  },
  {
    subcodes: [2207051],
    unclear: true,
    action: 'fail',
    code: 'suspected_spam',
    message:
      'Instagram took this post for spam. Change the caption and try later, or post by hand.',
  },
  {subcodes: [2207042], codes: [9], ...QUOTA_SPENT},
  {codes: [4, 17, 32, 341, 613, 80002], ...THROTTLED},
  SERVER_FAULT,
  {
    subcodes: [2207003, 2207052],
    codes: [9004],
    action: 'retry',
    code: 'media_unreachable',
    message:
      'Instagram could not download the media from this server. Ask whoever runs Ninefold to check that its public address (PUBLIC_URL) can be reached from the internet.',
  },
  {subcodes: [2207020, 2207053, 2207006], ...CONTAINER_LOST},
  {
    // Instagram often finds the same container a minute later.
    subcodes: [2207008],
    action: 'retry',
    prepareAgainIfRepeated: true,
    code: 'container_missing',
    message: 'Instagram could not find the media it was given.',
  },
  {subcodes: [2207032], unclear: true, ...CONTAINER_LOST},
  {
    subcodes: [2207027],
    codes: [9007],
    action: 'wait',
    waitMs: 2_000,
    code: 'not_ready',
    message: 'Instagram is still processing the media.',
  },
  {
    subcodes: [2207004],
    codes: [36000],
    action: 'fail',
    code: 'photo_too_large',
    message: 'Instagram takes photos up to 8 MB. Choose a smaller one.',
  },
  {
    subcodes: [2207005],
    codes: [36001],
    action: 'fail',
    code: 'photo_format',
    message: 'Instagram could not read a photo. Upload it again as a JPEG.',
  },
  {
    subcodes: [2207009],
    codes: [36003],
    action: 'fail',
    code: 'photo_ratio',
    message: 'Instagram takes photos between 4:5 and 1.91:1. Crop the photo.',
  },
  {
    subcodes: [2207026],
    codes: [352],
    action: 'fail',
    code: 'video_format',
    message:
      "Instagram refused the video's format. Export it as MP4 with H.264 and AAC, or post by hand.",
  },
  {
    subcodes: [2207057],
    action: 'fail',
    code: 'video_cover',
    message:
      'Instagram could not take a cover from the video. Export it again, or post by hand.',
  },
  {
    subcodes: [2207010],
    codes: [36004],
    action: 'fail',
    code: 'caption_too_long',
    message:
      'Instagram takes up to 2,200 characters and 30 hashtags. Shorten the caption.',
  },
  {
    subcodes: [2207040],
    action: 'fail',
    code: 'too_many_mentions',
    message:
      'Instagram takes up to 20 @mentions. Remove some from the caption.',
  },
  {
    subcodes: [2207028],
    action: 'fail',
    code: 'carousel_size',
    message: 'Instagram refused the number of slides. Use 2–10 items.',
  },
  {
    subcodes: [2207023],
    action: 'fail',
    code: 'media_type',
    message:
      'Instagram does not publish this kind of media automatically. Post it by hand.',
  },
  {
    subcodes: [2207076, 2207077, 2207082, 2207085],
    action: 'retry',
    prepareAgain: true,
    onlyOnce: true,
    code: 'video_processing',
    message:
      'Instagram could not process the video. Export it again as MP4 with H.264 and AAC, or post by hand.',
  },
];

const envelope = z.object({
  error: z.object({
    code: z.number(),
    error_subcode: z.number().optional(),
    error_user_msg: z.string().optional(),
  }),
});

type GraphError = z.infer<typeof envelope>['error'];

/** By subcode, then code: `type` and `is_transient` mislead. */
function rowFor({
  code,
  error_subcode: subcode = 0,
  error_user_msg: advice,
}: GraphError): Row {
  return (
    TABLE.find(row => row.subcodes?.includes(subcode)) ??
    TABLE.find(row => row.codes?.includes(code)) ?? {
      unclear: true,
      action: code === 100 ? 'fail' : 'retry',
      code: 'refused',
      // Instagram's `message` is left out, as it can quote the token.
      message: `Instagram refused this (error ${subcode || code}). ${advice ?? 'If it keeps failing, post by hand.'}`,
    }
  );
}

function toFault(
  {subcodes: _subcodes, codes: _codes, unclear, ...fault}: Row,
  publishing: boolean,
): Fault {
  return unclear && publishing ? inDoubt(fault) : fault;
}

export function replyFault(
  status: number,
  json: unknown,
  publishing: boolean,
): Fault {
  const error = envelope.safeParse(json).data?.error;
  if (!error) {
    return toFault(status === 429 ? THROTTLED : SERVER_FAULT, publishing);
  }
  const row = rowFor(error);
  return toFault(status >= 500 ? {...row, unclear: true} : row, publishing);
}

/** A failed container's `status` is a subcode, a sentence ending in one, or only "ERROR". */
export function containerFault(status = ''): Fault {
  const subcode = Number(/\b2207\d{3}\b/.exec(status)?.[0]);
  const row = subcode
    ? rowFor({code: 0, error_subcode: subcode})
    : {
        ...CONTAINER_LOST,
        message:
          'Instagram could not process the media. If it keeps failing, post by hand.',
      };
  return {...toFault(row, false), prepareAgain: true};
}
