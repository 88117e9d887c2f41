import type {Basics} from '../basics';
import {createTurns} from './inTurn';

/** Returns the function that tells the server whether, and where, to push to this device. */
export function createRegistration({
  store,
  platform,
  push,
  request,
  opened,
}: Basics): (options?: {afresh: boolean}) => Promise<void> {
  const inTurn = createTurns(opened);
  let lastSent: string | undefined;

  async function wantsPushes(): Promise<boolean> {
    const {permission} = await platform.notifications.access();
    // A phone that may show nothing is left off, so that its owner is e-mailed at once.
    const canShow = permission === 'granted' || platform.name === 'web';
    return store.getState().reminders.isPushOn && canShow;
  }

  return options =>
    inTurn(async () => {
      const {token} = store.getState().session;
      if (!push || !token) {
        return;
      }
      const pushToken = (await wantsPushes()) ? await push.register() : null;
      const wanted = `${token} ${pushToken}`;
      if (wanted === lastSent && !options?.afresh) {
        return;
      }
      lastSent = undefined;
      await (pushToken
        ? request('registerDevice', {pushToken, platform: platform.name})
        : request('forgetDevice', {}));
      lastSent = wanted;
    });
}
