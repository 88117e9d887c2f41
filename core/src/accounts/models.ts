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
});
export type SocialAccount = z.infer<typeof socialAccountSchema>;
