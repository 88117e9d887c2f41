import {useAppSelector} from '../../../lib/store/hooks';
import {selectPosts} from '../../../lib/store/shownPosts';

export function useWaitingCount(): number {
  return useAppSelector(
    state =>
      selectPosts(state).filter(({status}) => status === 'notified').length,
  );
}
