import * as z from 'zod';
import {noContent, noInput, type Endpoint} from '../api/endpoint';
import {idSchema, listOf} from '../api/fields';
import {clockTimeInput, timezoneInput, workspaceNameInput} from './inputs';
import {membershipSchema, workspaceSchema} from './models';

const aWorkspace = z.object({workspaceId: idSchema});
const aMember = aWorkspace.extend({userId: idSchema});

export const workspaceEndpoints = {
  listWorkspaces: {
    summary: 'List the workspaces that the user belongs to',
    method: 'GET',
    path: '/workspaces',
    access: 'user',
    input: noInput,
    output: listOf(workspaceSchema),
  },
  createWorkspace: {
    summary: 'Create a workspace and become its Owner',
    method: 'POST',
    path: '/workspaces',
    access: 'user',
    input: z.object({name: workspaceNameInput, timezone: timezoneInput}),
    output: workspaceSchema,
    creates: true,
  },
  changeWorkspace: {
    summary: "Change a workspace's name, timezone or default posting time",
    method: 'PATCH',
    path: '/workspaces/:workspaceId',
    access: 'owner',
    input: aWorkspace.extend({
      name: workspaceNameInput.optional(),
      timezone: timezoneInput.optional(),
      defaultPostingTime: clockTimeInput.optional(),
    }),
    output: workspaceSchema,
  },
  handOverWorkspace: {
    summary: 'Make a member the Owner, and become a Member',
    method: 'PUT',
    path: '/workspaces/:workspaceId/owner',
    access: 'owner',
    input: aMember,
    output: workspaceSchema,
  },
  deleteWorkspace: {
    summary: 'Delete a workspace with its accounts, media and posts',
    method: 'DELETE',
    path: '/workspaces/:workspaceId',
    access: 'owner',
    input: aWorkspace,
    output: noContent,
  },
  listMembers: {
    summary: "List a workspace's members",
    method: 'GET',
    path: '/workspaces/:workspaceId/members',
    access: 'member',
    input: aWorkspace,
    output: listOf(membershipSchema),
  },
  removeMember: {
    summary: 'Remove a member; their posts and uploads stay',
    method: 'DELETE',
    path: '/workspaces/:workspaceId/members/:userId',
    access: 'owner',
    input: aMember,
    output: noContent,
  },
  leaveWorkspace: {
    summary: 'Leave a workspace',
    method: 'POST',
    path: '/workspaces/:workspaceId/leave',
    access: 'member',
    input: aWorkspace,
    output: noContent,
  },
} satisfies Record<string, Endpoint>;
