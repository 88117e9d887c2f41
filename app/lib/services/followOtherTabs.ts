import {getStoredState, KEY_PREFIX} from 'redux-persist';
import {
  sessionSlice,
  signedIn,
  signedOut,
  workspaceChosen,
} from '../store/session';
import type {Basics} from './basics';
import type {Sync} from './sync/sync';

const key = sessionSlice.name;

/** A browser's tabs share one stored session, so they sign in and out together. */
export function followOtherTabs(
  {platform: {otherTabs, storage}, store, opened}: Basics,
  sync: Sync,
): void {
  otherTabs?.onStore(KEY_PREFIX + key, async () => {
    await opened;
    const {token, user, workspaceId, expiredEmail} = {
      ...sessionSlice.getInitialState(),
      ...(await getStoredState({key, storage})),
    };
    const ownToken = store.getState().session.token;
    if (ownToken && ownToken !== token) {
      store.dispatch(signedOut(token || expiredEmail ? 'expired' : 'chosen'));
    }
    if (token && user && token !== ownToken) {
      store.dispatch(signedIn({token, user}));
    }
    // A tab that has a workspace open keeps it.
    if (workspaceId && !store.getState().session.workspaceId) {
      store.dispatch(workspaceChosen(workspaceId));
      await sync.run();
    }
  });
}
