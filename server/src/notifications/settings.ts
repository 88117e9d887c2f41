import * as z from 'zod';

export const notificationSettings = {
  PUSH_GATEWAY_URL: z
    .url({protocol: /^https?$/})
    .transform(url => url.replace(/(\/api\/push)?\/*$/, ''))
    .optional(),
  /** For a gateway that asks for a bearer token. */
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  /** The iOS app's bundle id, which Apple wants with each push. */
  PUSH_IOS_TOPIC: z.string().default('app.ninefold'),
};
