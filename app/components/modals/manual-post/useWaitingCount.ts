import {isToPost} from '@ninefold/core';
import {selectDuties, type Duty} from '../../../lib/store/duties';
import {useAppSelector} from '../../../lib/store/hooks';
import {useNow} from '../../shared';

/** The posts that this user could post now, in any of their workspaces, oldest first. */
export function useWaiting(): Duty[] {
  const now = useNow();
  return useAppSelector(selectDuties).filter(({post}) => isToPost(post, now));
}

export function useWaitingCount(): number {
  return useWaiting().length;
}
