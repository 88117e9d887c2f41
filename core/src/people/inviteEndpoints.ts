import * as z from 'zod';
import {noContent, type Endpoint} from '../api/endpoint';
import {idSchema, listOf} from '../api/fields';
import {codeInput, emailInput} from './inputs';
import {invitePreviewSchema, inviteSchema, workspaceSchema} from './models';

const anInvite = z.object({workspaceId: idSchema, inviteId: idSchema});
const aCode = z.object({code: codeInput});

export const inviteEndpoints = {
  listInvites: {
    summary: 'List the invites that nobody has accepted yet',
    method: 'GET',
    path: '/workspaces/:workspaceId/invites',
    access: 'owner',
    input: z.object({workspaceId: idSchema}),
    output: listOf(inviteSchema),
  },
  sendInvite: {
    summary: 'Mail an invite; sent again, its new code replaces the old one',
    method: 'POST',
    path: '/workspaces/:workspaceId/invites',
    access: 'owner',
    input: z.object({workspaceId: idSchema, email: emailInput}),
    output: inviteSchema,
    creates: true,
  },
  revokeInvite: {
    summary: 'Revoke an invite',
    method: 'DELETE',
    path: '/workspaces/:workspaceId/invites/:inviteId',
    access: 'owner',
    input: anInvite,
    output: noContent,
  },
  previewInvite: {
    summary: 'Read which workspace and address a code is for',
    method: 'POST',
    path: '/invites/preview',
    access: 'public',
    input: aCode,
    output: invitePreviewSchema,
  },
  acceptInvite: {
    summary: 'Join a workspace as a Member',
    method: 'POST',
    path: '/invites/accept',
    access: 'user',
    input: aCode,
    output: workspaceSchema,
  },
} satisfies Record<string, Endpoint>;
