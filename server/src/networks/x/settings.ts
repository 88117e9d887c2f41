import * as z from 'zod';
import {addressSetting} from '../addressSetting';

export const xSettings = z.object({
  X_CLIENT_ID: z.string().trim().default(''),
  X_CLIENT_SECRET: z.string().trim().default(''),
  X_SCOPES: z
    .string()
    .default('tweet.read tweet.write users.read offline.access media'),
  X_API_URL: addressSetting.default('https://api.x.com'),
  X_SITE_URL: addressSetting.default('https://x.com'),
});

export type XSettings = z.infer<typeof xSettings>;
