import {createHttpApi} from '../../app/lib/api/httpApi';
import type {Platform} from '../../app/lib/platform/platform';
import {createRuntime} from '../../app/lib/services/runtime';
import {createLocalBilling} from './localBilling';
import {createLocalPush, gatewayBeside} from './localPush';

/** The app's runtime with the local push and billing services handed in. */
export function createDevRuntime(
  apiUrl: string,
  platform: Platform,
  gatewayUrl: string | null = gatewayBeside(apiUrl),
): ReturnType<typeof createRuntime> {
  return createRuntime({
    api: createHttpApi(apiUrl),
    platform,
    push: createLocalPush(platform.storage, gatewayUrl),
    billing: createLocalBilling(platform.storage),
  });
}
