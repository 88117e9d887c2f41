import {createHmac, randomInt} from 'node:crypto';
import {CODE_LENGTH} from '@ninefold/core';
import type {Settings} from '../settings';

// Without 0 and O, 1, I and L, and one of each of 2 and Z, 5 and S, 8 and B.
const ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

/** Call this in the job that mails the code, so that no payload ever holds it. */
export function makeCode(): string {
  return Array.from(
    {length: CODE_LENGTH},
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
}

/** Keyed, since a plain hash of a short code or an address is undone by trying them all. */
export function keyedHash({SECRET_KEY}: Settings, text: string): string {
  return createHmac('sha256', SECRET_KEY)
    .update(`people:${text}`)
    .digest('base64url');
}
