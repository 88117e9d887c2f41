import * as z from 'zod';
import {noContent, noInput, type Endpoint} from '../api/endpoint';
import {idSchema, listOf, textInput} from '../api/fields';
import {isTimezone} from '../time/wallTime';
import {membershipSchema, sessionSchema, workspaceSchema} from './models';

const emailInput = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter a valid e-mail address'));

export const peopleEndpoints = {
  signUp: {
    summary: 'Create a user and sign in',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: z.object({
      email: emailInput,
      password: textInput(200).min(8, 'Use at least 8 characters'),
      displayName: textInput(60).trim().optional(),
    }),
    output: sessionSchema,
    creates: true,
  },
  signIn: {
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: z.object({email: emailInput, password: textInput(200)}),
    output: sessionSchema,
  },
  signOut: {
    summary: 'End this session',
    method: 'POST',
    path: '/auth/logout',
    access: 'user',
    input: noInput,
    output: noContent,
  },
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
    input: z.object({
      name: textInput(60).trim().min(2, 'Use 2–60 characters'),
      timezone: z
        .string()
        .refine(isTimezone, 'Choose a timezone such as Europe/Lisbon'),
    }),
    output: workspaceSchema,
    creates: true,
  },
  listMembers: {
    summary: "List a workspace's members",
    method: 'GET',
    path: '/workspaces/:workspaceId/members',
    access: 'member',
    input: z.object({workspaceId: idSchema}),
    output: listOf(membershipSchema),
  },
} satisfies Record<string, Endpoint>;
