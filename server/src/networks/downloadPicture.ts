import {Agent, interceptors, request} from 'undici';
import {MEGABYTE} from '@ninefold/core';

const TIMEOUT_MS = 20_000;

const dispatcher = new Agent({maxResponseSize: 20 * MEGABYTE}).compose(
  interceptors.redirect({maxRedirections: 3}),
);

/** A picture from a network's CDN, or null if its link has died or does not answer. */
export async function downloadPicture(url: string): Promise<Buffer | null> {
  try {
    const {statusCode, body} = await request(url, {
      dispatcher,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await body.arrayBuffer());
    return statusCode === 200 ? bytes : null;
  } catch {
    return null;
  }
}
