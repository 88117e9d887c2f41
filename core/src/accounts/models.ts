import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';

/** `photo` is Instagram and `shorttext` is X. */
export const networkSchema = z.enum(['photo', 'shorttext']);
export type Network = z.infer<typeof networkSchema>;

export const socialAccountSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  network: networkSchema,
  handle: z.string(),
  kind: z.enum(['business', 'personal']),
  externalId: z.string(),
  tokenStatus: z.enum(['connected', 'expired']),
  tokenExpiresAt: instantSchema.nullable(),
  approverIds: z.array(idSchema),
  /** A small copy of the profile picture as a data URI, since the networks' links die. */
  avatarUrl: z.string().nullish(),
});
export type SocialAccount = z.infer<typeof socialAccountSchema>;

/** The ways of connecting that this server's settings allow. */
export const networkSetUpSchema = z.object({
  network: networkSchema,
  signIn: z.boolean(),
  pastedToken: z.boolean(),
});
export type NetworkSetUp = z.infer<typeof networkSetUpSchema>;

export const accountChoiceSchema = z.object({
  externalId: z.string(),
  handle: z.string(),
});
export type AccountChoice = z.infer<typeof accountChoiceSchema>;

/** What came of a sign-in at a network. `accountId` is set when it was a Reconnect. */
export const connectionSchema = z
  .discriminatedUnion('status', [
    z.object({
      status: z.literal('connected'),
      accounts: z.array(socialAccountSchema),
    }),
    z.object({
      status: z.literal('choose'),
      choices: z.array(accountChoiceSchema),
    }),
  ])
  .and(z.object({accountId: idSchema.nullable()}));
export type Connection = z.infer<typeof connectionSchema>;
