import * as z from 'zod';
import {addressSetting} from '../addressSetting';

export const instagramSettings = z.object({
  INSTAGRAM_APP_ID: z.string().trim().default(''),
  INSTAGRAM_APP_SECRET: z.string().trim().default(''),
  INSTAGRAM_CONFIG_ID: z.string().trim().default(''),
  INSTAGRAM_LOGIN: z.enum(['unified', 'instagram']).default('unified'),
  // The defaults of these two depend on the kind of login.
  INSTAGRAM_GRAPH_URL: addressSetting.optional(),
  INSTAGRAM_AUTHORIZE_URL: addressSetting.optional(),
  INSTAGRAM_TOKEN_URL: addressSetting.default(
    'https://api.instagram.com/oauth/access_token',
  ),
});

export type InstagramSettings = z.infer<typeof instagramSettings>;
