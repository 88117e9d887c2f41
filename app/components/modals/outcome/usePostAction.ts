import {useAction, type RunningAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {postsReceived} from '../../../lib/store/posts';

/** Like Post now, these answer the post as it stands this minute, so they are never queued. */
export function usePostAction(
  name: 'stopPost' | 'confirmPostLive' | 'tryPostAgain',
  postId: string,
): RunningAction<[]> {
  const {request, store} = useRuntime();
  return useAction(async () =>
    store.dispatch(postsReceived([await request(name, {postId})])),
  );
}
