import {asApiError} from '../api/failures';
import {selectToken, signedOut} from '../store/session';
import type {Basics} from './basics';

const LEFT_SESSION = 'leftSession:';

/** Tells the server of sign-outs, also those made offline, so that their pushes stop. */
export async function endLeftSessions({
  api,
  platform: {storage},
}: Basics): Promise<void> {
  const keys = await storage.getAllKeys();
  for (const key of keys.filter(each => each.startsWith(LEFT_SESSION))) {
    const forget = (): Promise<void> => storage.removeItem(key);
    void api
      .call('signOut', {}, {token: key.slice(LEFT_SESSION.length)})
      .then(forget, error =>
        asApiError(error).status === 401 ? forget() : undefined,
      );
  }
}

/** Clears the cache and drops what is still waiting: warn the person first. */
export async function signOut(basics: Basics): Promise<void> {
  const {store, platform} = basics;
  const token = selectToken(store.getState());
  store.dispatch(signedOut('chosen'));
  // Makes room on a full device, and tells other tabs before the server does.
  await basics.persist();
  await platform.storage.setItem(LEFT_SESSION + token, 'true');
  await endLeftSessions(basics);
}
