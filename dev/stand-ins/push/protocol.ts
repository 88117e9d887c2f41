import * as z from 'zod';

const MAX_PAYLOAD_BYTES = 4096;
const MASKED_LENGTH = 10;

const common = {
  notif_id: z.string().optional(),
  tokens: z.array(z.string().min(1)).min(1).max(500),
  title: z.string().optional(),
  message: z.string().optional(),
  priority: z.enum(['normal', 'high']).optional(),
  sound: z.string().optional(),
  data: z.record(z.string(), z.string()).default({}),
};

// Stricter than Gorush, which ignores unknown fields and would broadcast an Android `topic`.
const notificationSchema = z.discriminatedUnion('platform', [
  z.strictObject({
    ...common,
    platform: z.literal(1),
    topic: z.string().optional(),
    push_type: z.enum(['alert', 'background']).optional(),
    collapse_id: z.string().max(64).optional(),
    content_available: z.boolean().optional(),
  }),
  z.strictObject({
    ...common,
    platform: z.literal(2),
    android: z.strictObject({priority: common.priority}).optional(),
  }),
]);
export type GorushNotification = z.infer<typeof notificationSchema>;

export const requestSchema = z.object({
  notifications: z.array(notificationSchema).min(1).max(100),
});

/** What Apple or Google would refuse it for, in their words. */
export function providerError(
  notification: GorushNotification,
  isDead: boolean,
): string | null {
  const {title, message, data} = notification;
  const isTooLarge =
    Buffer.byteLength(JSON.stringify({title, message, data})) >
    MAX_PAYLOAD_BYTES;
  if (notification.platform === 2) {
    if (isTooLarge) {
      return 'Android message is too big';
    }
    return isDead ? 'Requested entity was not found.' : null;
  }
  const {topic, push_type: type, priority} = notification;
  const refusals = {
    MissingTopic: !topic,
    BadPriority: type === 'background' && priority !== 'normal',
    PayloadTooLarge: isTooLarge,
    Unregistered: isDead,
  };
  return Object.entries(refusals).find(([, applies]) => applies)?.[0] ?? null;
}

export function maskToken(token: string): string {
  return [...token]
    .map((character, index) =>
      index < MASKED_LENGTH || index >= token.length - MASKED_LENGTH
        ? '*'
        : character,
    )
    .join('');
}
