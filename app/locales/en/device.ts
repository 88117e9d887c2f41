export const device = {
  notificationChannel: 'Posts and accounts',
} as const;
