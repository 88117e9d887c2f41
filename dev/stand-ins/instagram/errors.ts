import {Refusal, type Answer, type Protocol} from '../network/api';

type Row = [
  status: number,
  code: number,
  subcode: number | undefined,
  message: string,
];

export const ERRORS = {
  tokenExpired: [
    400,
    190,
    463,
    'Error validating access token: Session has expired.',
  ],
  permissionDenied: [
    403,
    10,
    undefined,
    'Application does not have permission for this action',
  ],
  permissionMissing: [
    403,
    200,
    undefined,
    'Requires instagram_content_publish permission',
  ],
  objectMissing: [400, 100, 33, 'Unsupported request. Object does not exist.'],
  invalidParameter: [400, 100, undefined, 'Invalid parameter'],
  restricted: [400, 25, 2207050, 'The Instagram account is restricted.'],
  spam: [403, 4, 2207051, 'Application request limit reached'],
  quotaSpent: [400, 9, 2207042, 'You reached maximum number of posts.'],
  throttled: [400, 4, undefined, 'Application request limit reached'],
  userThrottled: [400, 17, undefined, 'User request limit reached'],
  pageThrottled: [400, 32, undefined, 'Page request limit reached'],
  appLimit: [400, 341, undefined, 'Application limit reached'],
  customThrottled: [
    429,
    613,
    undefined,
    'Calls to this api have exceeded the rate limit.',
  ],
  businessThrottled: [400, 80002, undefined, 'There have been too many calls.'],
  unknown: [500, 1, undefined, 'An unknown error has occurred.'],
  unavailable: [503, 2, undefined, 'Service temporarily unavailable'],
  serverError: [400, -1, 2207001, 'Instagram server error'],
  downloadSlow: [400, -2, 2207003, 'It takes too long to download the media.'],
  mediaUnreachable: [
    400,
    9004,
    2207052,
    'The media could not be fetched from this uri.',
  ],
  containerExpired: [400, -2, 2207020, 'The media has expired.'],
  containerFailed: [
    400,
    -1,
    2207032,
    'Create media fail, please try to re-create media',
  ],
  uploadFailed: [400, -1, 2207053, 'Unknown upload error'],
  mediaMissing: [400, 24, 2207006, 'The media cannot be found'],
  containerMissing: [400, 24, 2207008, 'The media builder does not exist.'],
  notReady: [400, 9007, 2207027, 'The media is not ready for publishing.'],
  imageTooLarge: [400, 36000, 2207004, 'The image is too large to download.'],
  imageFormat: [400, 36001, 2207005, 'The image format is not supported.'],
  imageRatio: [400, 36003, 2207009, 'The aspect ratio is not supported.'],
  videoFormat: [400, 352, 2207026, 'The video format is not supported.'],
  thumbOffset: [400, 1, 2207057, 'Thumbnail offset is out of range.'],
  captionTooLong: [400, 36004, 2207010, 'The caption was too long.'],
  tooManyMentions: [400, 100, 2207040, 'Cannot use more than 20 tags.'],
  carouselSize: [400, 100, 2207028, 'Your post will not work as a carousel.'],
  mediaType: [400, 100, 2207023, 'The media type is unknown.'],
  videoDownload: [400, -1, 2207076, 'Media upload has failed'],
  videoFetch: [400, -1, 2207077, 'Media upload has failed'],
  videoProcessing: [400, -1, 2207082, 'Media upload has failed'],
  videoTranscoding: [400, -1, 2207085, 'Media upload has failed'],
} satisfies Record<string, Row>;

export type GraphError = keyof typeof ERRORS;

/** `badGateway` is a page that is not JSON. `stuck` is for `process`: it never ends. */
export type InstagramError = GraphError | 'badGateway' | 'stuck';

function errorAnswer(error: InstagramError): Answer {
  if (error === 'badGateway' || error === 'stuck') {
    return {status: 502, body: '<h1>Sorry, something went wrong.</h1>'};
  }
  const [status, code, subcode, message] = ERRORS[error];
  return {
    status,
    body: {
      error: {
        message,
        type: 'OAuthException',
        code,
        error_subcode: subcode,
        is_transient: false,
        fbtrace_id: 'AbCdEf',
      },
    },
  };
}

export const protocol: Protocol<InstagramError> = {
  errorAnswer,
  pauseHeaders(pauseMs) {
    const usage = {call_count: 100, total_cputime: 20, total_time: 20};
    return {
      'x-app-usage': JSON.stringify(usage),
      'x-business-use-case-usage': JSON.stringify({
        1: [
          {
            type: 'instagram',
            ...usage,
            estimated_time_to_regain_access: pauseMs / 60_000,
          },
        ],
      }),
    };
  },
};

export function refuse(error: GraphError): never {
  throw new Refusal(errorAnswer(error));
}
