import {eq} from 'drizzle-orm';
import {sessions} from '../db/schema/people';
import {route, type Route} from '../http/route';
import {announce} from '../live/announce';
import {deleteMe, readUser, renameUser} from './me';
import {requestPasswordReset, resetPassword} from './resetPassword';
import {signIn, signUp} from './signIn';

export const authRoutes: Route[] = [
  route('signUp', signUp),
  route('signIn', signIn),
  route('signOut', ({write, sessionId, userId}) =>
    write(async tx => {
      await tx.delete(sessions).where(eq(sessions.id, sessionId));
      await announce(tx, {type: 'access', userId});
    }),
  ),
  route('requestPasswordReset', requestPasswordReset),
  route('resetPassword', resetPassword),
  route('getMe', ({db, userId}) => readUser(db, userId)),
  route('changeMe', ({write, userId, input}) =>
    write(tx => renameUser(tx, userId, input.displayName)),
  ),
  route('deleteMe', deleteMe),
];
