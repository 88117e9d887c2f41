import * as z from 'zod';
import {noContent, noInput, type Endpoint} from '../api/endpoint';
import {idSchema, listOf} from '../api/fields';
import {postStatusSchema} from '../posts/models';
import {handleInput} from './handle';
import {
  connectionSchema,
  networkSchema,
  networkSetUpSchema,
  socialAccountSchema,
} from './models';
import {accessTokenInput, externalIdInput} from './pastedToken';

export const accountEndpoints = {
  listNetworks: {
    summary: 'List the networks and how each can be connected',
    method: 'GET',
    path: '/networks',
    access: 'user',
    input: noInput,
    output: listOf(networkSetUpSchema),
  },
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
    input: z.discriminatedUnion('kind', [
      z.object({
        workspaceId: idSchema,
        kind: z.literal('personal'),
        network: z.literal(
          'photo',
          'Only Instagram accounts are added by handle',
        ),
        handle: handleInput,
      }),
      z.object({
        workspaceId: idSchema,
        kind: z.literal('business'),
        network: networkSchema,
        accessToken: accessTokenInput,
        externalId: externalIdInput,
      }),
    ]),
    output: socialAccountSchema,
    creates: true,
  },
  beginConnection: {
    summary:
      "Get the address of a network's sign-in, to connect (Owner) or to reconnect `accountId` (also its approvers)",
    method: 'POST',
    path: '/workspaces/:workspaceId/connections',
    access: 'member',
    input: z.object({
      workspaceId: idSchema,
      network: networkSchema,
      accountId: idSchema.optional(),
      returnTo: z.enum(['browser', 'phone']).default('browser'),
    }),
    output: z.object({authorizeUrl: z.string()}),
    creates: true,
  },
  completeConnection: {
    summary: 'Complete a sign-in with the ticket that it came back with',
    method: 'POST',
    path: '/connections/complete',
    access: 'user',
    input: z.object({
      ticket: z.base64url().max(200),
      externalIds: z
        .array(z.string())
        .min(1, 'Choose at least one account')
        .optional(),
    }),
    output: connectionSchema,
  },
  replaceToken: {
    summary: 'Reconnect an account with a pasted token',
    method: 'PUT',
    path: '/accounts/:accountId/token',
    access: 'member',
    input: z.object({accountId: idSchema, accessToken: accessTokenInput}),
    output: socialAccountSchema,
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
  countAccountPosts: {
    summary: "Count an account's posts by status",
    method: 'GET',
    path: '/accounts/:accountId/post-counts',
    access: 'member',
    input: z.object({accountId: idSchema}),
    output: z.partialRecord(postStatusSchema, z.int()),
  },
  removeAccount: {
    summary:
      'Remove an account and its posts; the network keeps what was published',
    method: 'DELETE',
    path: '/accounts/:accountId',
    access: 'owner',
    input: z.object({accountId: idSchema}),
    output: noContent,
  },
} satisfies Record<string, Endpoint>;
