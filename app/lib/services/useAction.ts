import {useRef, useState} from 'react';
import type {ApiError} from '@ninefold/core';
import {asApiError} from '../api/failures';

export interface RunningAction<Args extends unknown[]> {
  /** Ignored while it is already running. Never rejects. */
  run(...args: Args): Promise<void>;
  isBusy: boolean;
  error: ApiError | null;
}

/** The spinner and the inline error of a button that calls the server. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): RunningAction<Args> {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (caught) {
      setError(asApiError(caught));
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return {run, isBusy, error};
}
