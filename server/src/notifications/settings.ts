import * as z from 'zod';

export const notificationSettings = {
  PUSH_GATEWAY_URL: z.url({protocol: /^https?$/}).optional(),
};
