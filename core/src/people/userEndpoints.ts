import * as z from 'zod';
import {noContent, noInput, type Endpoint} from '../api/endpoint';
import {
  codeInput,
  emailInput,
  nameInput,
  newPasswordInput,
  passwordInput,
} from './inputs';
import {sessionSchema, userSchema} from './models';

export const userEndpoints = {
  signUp: {
    summary: 'Create a user and sign in',
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    input: z.object({
      email: emailInput,
      password: newPasswordInput,
      displayName: nameInput.optional(),
    }),
    output: sessionSchema,
    creates: true,
  },
  signIn: {
    summary: 'Sign in',
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    input: z.object({email: emailInput, password: passwordInput}),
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
  requestPasswordReset: {
    summary: 'Mail a reset code, if the address has an account',
    method: 'POST',
    path: '/auth/reset-code',
    access: 'public',
    input: z.object({email: emailInput}),
    output: noContent,
  },
  resetPassword: {
    summary: 'Set a new password, end every session and sign in',
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    input: z.object({
      email: emailInput,
      code: codeInput,
      password: newPasswordInput,
    }),
    output: sessionSchema,
  },
  getMe: {
    summary: 'Read the signed-in user',
    method: 'GET',
    path: '/me',
    access: 'user',
    input: noInput,
    output: userSchema,
  },
  changeMe: {
    summary: "Change the user's display name",
    method: 'PATCH',
    path: '/me',
    access: 'user',
    input: z.object({
      displayName: nameInput.refine(name => name !== '', 'Enter your name'),
    }),
    output: userSchema,
  },
  deleteMe: {
    summary: 'Delete the user, who must own no workspace',
    method: 'POST',
    path: '/me/delete',
    access: 'user',
    input: z.object({password: passwordInput}),
    output: noContent,
  },
} satisfies Record<string, Endpoint>;
