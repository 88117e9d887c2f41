import {createHmac} from 'node:crypto';
import {DAY_MS} from '@ninefold/core';
import type {Settings} from '../settings';

const WEEK_MS = 7 * DAY_MS;

export interface MediaLinks {
  /** A public link that stays the same all week, so that devices can cache it. */
  sign(key: string): string;
}

export function createMediaLinks({
  PUBLIC_URL,
  SECRET_KEY,
}: Settings): MediaLinks {
  return {
    sign(key) {
      const expires = (Math.floor(Date.now() / WEEK_MS) + 2) * WEEK_MS;
      const signature = createHmac('sha256', SECRET_KEY)
        .update(`${key} ${expires}`)
        .digest('base64url');
      return `${PUBLIC_URL}/files/${key}?expires=${expires}&signature=${signature}`;
    },
  };
}
