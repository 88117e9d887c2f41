import * as z from 'zod';
import {instantSchema} from '../api/fields';

/** What publishing records on a post. */
export const publishingFields = {
  externalPostId: z.string().nullable(),
  permalink: z.string().nullable(),
  publishedAt: instantSchema.nullable(),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  attempts: z.int(),
  nextAttemptAt: instantSchema.nullable(),
};

export const publishingDefaults = {
  externalPostId: null,
  permalink: null,
  publishedAt: null,
  errorCode: null,
  errorMessage: null,
  attempts: 0,
  nextAttemptAt: null,
};
