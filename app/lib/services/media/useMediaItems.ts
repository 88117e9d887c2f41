import {useCallback} from 'react';
import {shallowEqual} from 'react-redux';
import type {MediaItem} from '@ninefold/core';
import {useAppSelector} from '../../store/hooks';
import {selectMediaById} from '../../store/media';
import {useLoad, type Loading} from '../useLoad';
import {useRuntime} from '../useRuntime';
import {loadMediaItems} from './loadMedia';

/** The items in the order asked for, with a gap for one that has not loaded or was deleted. */
export function useMediaItems(
  workspaceId: string,
  ids: string[],
): Loading & {items: (MediaItem | undefined)[]} {
  const runtime = useRuntime();
  const wanted = JSON.stringify([...ids].sort());
  const loading = useLoad(
    useCallback(
      () => loadMediaItems(runtime, workspaceId, JSON.parse(wanted)),
      [runtime, workspaceId, wanted],
    ),
  );
  const items = useAppSelector(
    state => ids.map(id => selectMediaById(state)[id]),
    shallowEqual,
  );
  return {...loading, items};
}
