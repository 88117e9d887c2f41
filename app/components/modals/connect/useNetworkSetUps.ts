import {useCallback} from 'react';
import type {OutputOf} from '@ninefold/core';
import {useLoad, type Loading} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';

export function useNetworkSetUps(): Loading & {
  data?: OutputOf<'listNetworks'>;
} {
  const {request} = useRuntime();
  return useLoad(useCallback(() => request('listNetworks', {}), [request]));
}
