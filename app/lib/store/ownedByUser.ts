import {createAction, type Reducer, type UnknownAction} from '@reduxjs/toolkit';
import {signedIn, signedOut} from './session';

/** Names the signed-in user once stored state is back: another tab may have stored someone else's. */
export const storedStateOpened = createAction<string | null>(
  'storedStateOpened',
);

function userAfter(action: UnknownAction): string | null | undefined {
  if (signedIn.match(action)) {
    return action.payload.user.id;
  }
  if (storedStateOpened.match(action)) {
    return action.payload;
  }
  return signedOut.match(action) ? null : undefined;
}

/** For typed text, which waits out an expired session as the outbox does. */
export function authorAfter(action: UnknownAction): string | null | undefined {
  const hasLeft = signedOut.match(action) && action.payload === 'chosen';
  return hasLeft ? null : (userAfter(action) ?? undefined);
}

/** Empties a slice whenever the user changes. */
export function ownedByUser<State extends object>(
  reducer: Reducer<State>,
  ownerAfter = userAfter,
): Reducer<State> {
  return (state, action) => {
    const keptFor = ownerAfter(action);
    return keptFor === undefined ||
      (state && Reflect.get(state, 'keptFor') === keptFor)
      ? reducer(state, action)
      : {...reducer(undefined, action), keptFor};
  };
}
