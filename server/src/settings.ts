import * as z from 'zod';
import {mediaSettings} from './media/settings';
import {networkSettings} from './networks';
import {notificationSettings} from './notifications/settings';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 8;

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: z
    .url({protocol: /^https?$/, abort: true})
    .refine(url => new URL(url).pathname === '/', 'must have no path')
    .transform(url => new URL(url).origin),
  SECRET_KEY: z
    .string()
    .refine(
      key =>
        key.length >= MIN_SECRET_LENGTH &&
        new Set(key).size >= MIN_SECRET_VARIETY,
      `must be ${MIN_SECRET_LENGTH} or more random characters, as from: openssl rand -hex 32`,
    ),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@', {error: 'must hold an e-mail address'}),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** How many proxies stand in front; their X-Forwarded-For entries are believed. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  ...mediaSettings,
  ...networkSettings,
  ...notificationSettings,
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  // An env file leaves `NAME=` for what is not set.
  const given = Object.entries(env).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given), {
    error: ({input}) => (input === undefined ? 'is not set' : 'is not valid'),
  });
  if (!parsed.success) {
    const faults = parsed.error.issues.map(
      ({path, message}) => `  ${path.join('.')} ${message}`,
    );
    throw new Error(['Check these settings:', ...faults].join('\n'));
  }
  return parsed.data;
}
