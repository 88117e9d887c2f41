import * as z from 'zod';
import {createNetworks, networkSettings} from '../../../server/src/networks';
import type {NetworkResult} from '../../../server/src/networks/result';

export const networksFor = (env: Record<string, string>) =>
  createNetworks(z.object(networkSettings).parse(env));

export const inMs = (ms: number) => new Date(Date.now() + ms);

export function valueOf<Value>(result: NetworkResult<Value>) {
  if (!result.ok) {
    throw new Error(`The call failed: ${JSON.stringify(result.fault)}`);
  }
  return result.value;
}

export function faultOf(result: NetworkResult<unknown>) {
  if (result.ok) {
    throw new Error(`The call succeeded: ${JSON.stringify(result.value)}`);
  }
  return result.fault;
}
