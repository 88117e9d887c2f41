import {createHttpApi} from '../../app/lib/api/httpApi';
import type {Platform} from '../../app/lib/platform/platform';
import {createRuntime} from '../../app/lib/services/runtime';
import {createLocalBilling} from './localBilling';

/** The app's runtime with the local push and billing services handed in. */
export function createDevRuntime(
  apiUrl: string,
  platform: Platform,
): ReturnType<typeof createRuntime> {
  return createRuntime({
    api: createHttpApi(apiUrl),
    platform,
    billing: createLocalBilling(platform.storage),
  });
}
