import * as z from 'zod';
import {idSchema, instantSchema} from '../api/fields';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({token: z.string(), user: userSchema});
export type Session = z.infer<typeof sessionSchema>;

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  timezone: z.string(),
  /** The wall time of a free slot, such as 18:30. */
  defaultPostingTime: z.string(),
  createdAt: instantSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const membershipSchema = z.object({
  workspaceId: idSchema,
  userId: idSchema,
  role: roleSchema,
  joinedAt: instantSchema,
  email: z.string(),
  displayName: z.string(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** Its code leaves the server by mail alone. */
export const inviteSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  email: z.string(),
  expiresAt: instantSchema,
  usedBy: idSchema.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = z.object({
  workspaceName: z.string(),
  email: z.string(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
