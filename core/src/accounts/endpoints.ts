import * as z from 'zod';
import type {Endpoint} from '../api/endpoint';
import {idSchema, listOf} from '../api/fields';
import {networkSchema, socialAccountSchema} from './models';

export const accountEndpoints = {
  listAccounts: {
    summary: "List a workspace's network accounts",
    method: 'GET',
    path: '/workspaces/:workspaceId/accounts',
    access: 'member',
    input: z.object({workspaceId: idSchema}),
    output: listOf(socialAccountSchema),
  },
  addAccount: {
    summary: 'Add an account by its handle, or by a pasted token',
    method: 'POST',
    path: '/workspaces/:workspaceId/accounts',
    access: 'owner',
    input: z.object({
      workspaceId: idSchema,
      network: networkSchema,
      kind: socialAccountSchema.shape.kind,
      handle: z.string().optional(),
      accessToken: z.string().optional(),
      externalId: z.string().optional(),
    }),
    output: socialAccountSchema,
    creates: true,
  },
  setApprovers: {
    summary: 'Choose who posts by hand for an account',
    method: 'PUT',
    path: '/accounts/:accountId/approvers',
    access: 'owner',
    input: z.object({
      accountId: idSchema,
      approverIds: z.array(idSchema).max(100),
    }),
    output: socialAccountSchema,
  },
} satisfies Record<string, Endpoint>;
