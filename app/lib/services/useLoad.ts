import {useCallback, useEffect, useState} from 'react';
import type {ApiError} from '@ninefold/core';
import {asApiError} from '../api/failures';
import {selectSyncRound} from '../store/connection';
import {useAppSelector} from '../store/hooks';

export interface Loading {
  /** No answer has come yet; the store may already hold cached records. */
  isLoading: boolean;
  error: ApiError | null;
  reload(): void;
}

type Load<Data> = () => Promise<Data>;

interface Answer<Data> {
  to: Load<Data>;
  data?: Data;
  error?: ApiError;
}

/** Runs a memoized `load` now, whenever it changes, and at each sync. */
export function useLoad<Data>(load: Load<Data>): Loading & {data?: Data} {
  const syncRound = useAppSelector(selectSyncRound);
  const [tries, setTries] = useState(0);
  const [latest, setLatest] = useState<Answer<Data> | null>(null);

  useEffect(() => {
    let isWanted = true;
    load().then(
      data => isWanted && setLatest({to: load, data}),
      error =>
        isWanted &&
        setLatest(last => ({
          to: load,
          data: last?.to === load ? last.data : undefined,
          error: asApiError(error),
        })),
    );
    return () => {
      isWanted = false;
    };
  }, [load, syncRound, tries]);

  const reload = useCallback(() => {
    setLatest(last => (last?.error ? null : last));
    setTries(count => count + 1);
  }, []);
  const answer = latest?.to === load ? latest : null;
  return {
    isLoading: !answer,
    data: answer?.data,
    error: answer?.error ?? null,
    reload,
  };
}
