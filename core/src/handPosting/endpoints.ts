import * as z from 'zod';
import {noContent, noInput, type Endpoint} from '../api/endpoint';
import {idSchema, instantInput} from '../api/fields';
import {postSchema} from '../posts/models';
import {devicePlatforms, deviceSchema} from './models';
import {postLinkInput} from './postLink';

export const snoozeMinutes = [10, 60] as const;

const MAX_TOKEN_LENGTH = 2000;

const onePost = z.object({postId: idSchema});

const atMoment = onePost.extend({
  doneAt: instantInput
    .optional()
    .describe('When the person did it, if the call is made later'),
  seenDueAt: instantInput
    .optional()
    .describe('The scheduledAt that the person saw'),
});

const onPost = {method: 'POST', access: 'member', output: postSchema} as const;

export const handPostingEndpoints = {
  registerDevice: {
    summary: 'Push to this token for as long as this session lasts',
    method: 'POST',
    path: '/devices',
    access: 'user',
    input: z.object({
      pushToken: z
        .string()
        .trim()
        .max(MAX_TOKEN_LENGTH)
        .regex(/^[ -~]+$/),
      platform: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.enum(devicePlatforms, 'platform must be ios, android or web')),
    }),
    output: deviceSchema,
    creates: true,
  },
  forgetDevice: {
    summary: "Stop pushing to this session's tokens",
    method: 'DELETE',
    path: '/devices',
    access: 'user',
    input: noInput,
    output: noContent,
  },
  sendTestPush: {
    summary: "Push a test to this session's tokens, and say how it went",
    method: 'POST',
    path: '/devices/test',
    access: 'user',
    input: noInput,
    output: z.object({
      outcome: z.enum(['sent', 'noGateway', 'noDevice', 'failed']),
    }),
  },
  claimPost: {
    ...onPost,
    summary: 'Tell the team that the caller is posting this by hand',
    path: '/posts/:postId/claim',
    input: onePost.extend({takeOver: z.boolean().optional()}),
  },
  markPosted: {
    ...onPost,
    summary: 'Mark as posted, or add the link to a post that the caller marked',
    path: '/posts/:postId/posted',
    input: atMoment.extend({link: postLinkInput.optional()}),
  },
  skipPost: {
    ...onPost,
    summary: 'Skip a post that waits for a person',
    path: '/posts/:postId/skip',
    input: atMoment,
  },
  snoozePost: {
    ...onPost,
    summary: 'Remind the approvers again in 10 minutes or an hour',
    path: '/posts/:postId/snooze',
    input: atMoment.extend({
      minutes: z.literal(snoozeMinutes, 'Snooze for 10 or 60 minutes'),
    }),
  },
  reopenPost: {
    ...onPost,
    summary: "Undo the caller's own Mark as posted or Skip",
    path: '/posts/:postId/reopen',
    input: onePost,
  },
} satisfies Record<string, Endpoint>;
