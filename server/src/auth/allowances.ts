import {DAY_MS, HOUR_MS, MINUTE_MS, RESET_MINUTES} from '@ninefold/core';

export interface Allowance {
  by: ('ip' | 'email' | 'userId')[];
  tries: number;
  inMs: number;
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const RESET_MS = RESET_MINUTES * MINUTE_MS;

/**
 * A try that one allowance refuses is not counted against those after it. So one
 * stranger can spend only a small share of what an e-mail address is allowed.
 */
export const allowances = {
  // Each refresh spends calls from the allowance that Instagram also counts publishing against.
  refreshFeed: [{by: ['userId'], tries: 30, inMs: HOUR_MS}],
  signUp: [{by: ['ip'], tries: 1000, inMs: HOUR_MS}],
  wrongSignIn: [
    {by: ['email', 'ip'], tries: 10, inMs: QUARTER_HOUR_MS},
    {by: ['ip'], tries: 300, inMs: QUARTER_HOUR_MS},
    {by: ['email'], tries: 200, inMs: QUARTER_HOUR_MS},
  ],
  wrongPassword: [{by: ['userId'], tries: 10, inMs: QUARTER_HOUR_MS}],
  resetMail: [
    {by: ['ip'], tries: 100, inMs: HOUR_MS},
    // Whoever spends these has sent the address codes that outlast the wait.
    {by: ['email'], tries: 5, inMs: RESET_MS},
  ],
  wrongResetCode: [
    {by: ['email', 'ip'], tries: 5, inMs: RESET_MS},
    {by: ['ip'], tries: 100, inMs: RESET_MS},
    {by: ['email'], tries: 500, inMs: RESET_MS},
  ],
  inviteMail: [
    {by: ['userId', 'email'], tries: 20, inMs: HOUR_MS},
    {by: ['userId'], tries: 500, inMs: DAY_MS},
    {by: ['ip'], tries: 2000, inMs: DAY_MS},
  ],
  wrongInvitePreview: [{by: ['ip'], tries: 100, inMs: QUARTER_HOUR_MS}],
  wrongInviteCode: [
    {by: ['userId'], tries: 10, inMs: QUARTER_HOUR_MS},
    {by: ['ip'], tries: 300, inMs: QUARTER_HOUR_MS},
  ],
} satisfies Record<string, Allowance[]>;

export type Limited = keyof typeof allowances;
