import {isToPost} from '@ninefold/core';
import {createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {selectDuties, type Duty} from '../../../lib/store/duties';
import {useAppSelector} from '../../../lib/store/hooks';
import type {RootState} from '../../../lib/store/store';
import {useNow} from '../../shared';

const selectWaiting = createSelector(
  [selectDuties, (_: RootState, now: number) => now],
  (duties, now) => duties.filter(({post}) => isToPost(post, now)),
);

/** The posts that this user could post now, in any of their workspaces, oldest first. */
export function useWaiting(): Duty[] {
  const now = useNow();
  return useAppSelector(state => selectWaiting(state, now), shallowEqual);
}

export function useWaitingCount(): number {
  return useWaiting().length;
}
