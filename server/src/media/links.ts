import {createHmac, timingSafeEqual} from 'node:crypto';
import {DAY_MS} from '@ninefold/core';
import type {Settings} from '../settings';

export const LINK_WEEK_MS = 7 * DAY_MS;

export interface MediaLinks {
  /** A public link that stays the same all week, so that devices can cache it. */
  sign(key: string): string;
  isValid(key: string, expires: number, signature: string): boolean;
}

export function createMediaLinks({
  PUBLIC_URL,
  SECRET_KEY,
}: Settings): MediaLinks {
  const signatureOf = (key: string, expires: number): string =>
    createHmac('sha256', SECRET_KEY)
      .update(`media link ${key} ${expires}`)
      .digest('base64url');
  return {
    sign(key) {
      const expires =
        (Math.floor(Date.now() / LINK_WEEK_MS) + 2) * LINK_WEEK_MS;
      return `${PUBLIC_URL}/files/${key}?expires=${expires}&signature=${signatureOf(key, expires)}`;
    },
    isValid(key, expires, signature) {
      const given = Buffer.from(signature);
      const right = Buffer.from(signatureOf(key, expires));
      return (
        expires > Date.now() &&
        given.length === right.length &&
        timingSafeEqual(given, right)
      );
    },
  };
}
