import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type ReducersMapObject,
  type StateFromReducersMapObject,
  type Store,
  type TypedStartListening,
} from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import type {KeyValueStorage} from '../platform/device';
import {connectionSlice} from './connection';
import {directorySlice} from './directory';
import {feedSlice, storedProfilePosts} from './feed';
import {mediaSlice, storedMedia} from './media';
import {noticesSlice} from './notices';
import {outboxSlice} from './outbox';
import {authorAfter, ownedByUser, storedStateOpened} from './ownedByUser';
import {postsSlice, storedPosts} from './posts';
import {remindersSlice} from './reminders';
import {sessionSlice} from './session';
import {unsavedSlice} from './unsaved';
import {uploadsSlice} from './uploads';

const reducers = {
  session: sessionSlice.reducer,
  connection: connectionSlice.reducer,
  directory: ownedByUser(directorySlice.reducer),
  posts: ownedByUser(postsSlice.reducer),
  media: ownedByUser(mediaSlice.reducer),
  feed: ownedByUser(feedSlice.reducer),
  outbox: ownedByUser(outboxSlice.reducer),
  notices: ownedByUser(noticesSlice.reducer, authorAfter),
  reminders: ownedByUser(remindersSlice.reducer),
  unsaved: ownedByUser(unsavedSlice.reducer, authorAfter),
  uploads: ownedByUser(uploadsSlice.reducer),
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

type Storing = Pick<
  PersistConfig<object>,
  'blacklist' | 'transforms' | 'throttle'
>;

const CACHE_WRITE_PAUSE_MS = 100;

/** The slices that survive a restart, each under its own key. The outbox stores itself. */
const stored: Partial<Record<keyof RootState, Storing>> = {
  session: {},
  directory: {},
  notices: {},
  reminders: {blacklist: ['access', 'saving']},
  unsaved: {},
  uploads: {blacklist: ['pending']},
  posts: {
    blacklist: ['removed'],
    transforms: [storedPosts],
    throttle: CACHE_WRITE_PAUSE_MS,
  },
  feed: {blacklist: ['cursors', 'round'], transforms: [storedProfilePosts]},
  media: {
    blacklist: ['removed'],
    transforms: [storedMedia],
    throttle: CACHE_WRITE_PAUSE_MS,
  },
};

export interface AppStore {
  store: Store<RootState>;
  /** Runs an effect on matching actions. */
  listen: TypedStartListening<RootState>;
  /** Resolves once what the device had stored is back. */
  opened: Promise<void>;
  /** Stores now what a timer would, since a phone stops timers in the background. */
  persist(): Promise<void>;
}

export function createAppStore(storage: KeyValueStorage): AppStore {
  const reducer = Object.fromEntries(
    Object.entries(reducers).map(([key, slice]) => {
      const storing = stored[key as keyof RootState];
      // With a time-out, a slow read would start empty and overwrite what is stored.
      const config = {...storing, key, storage, version: 1, timeout: 0};
      return [
        key,
        storing ? persistReducer(config, slice as Reducer<object>) : slice,
      ];
    }),
  ) as unknown as ReducersMapObject<RootState>;

  const listeners = createListenerMiddleware<RootState>();
  const store = configureStore({
    reducer,
    // Both checks walk every cached post on every action.
    middleware: defaults =>
      defaults({serializableCheck: false, immutableCheck: false}).prepend(
        listeners.middleware,
      ),
  });
  let persistor: Persistor;
  const opened = new Promise<void>(resolve => {
    persistor = persistStore(store, null, () => {
      store.dispatch(
        storedStateOpened(store.getState().session.user?.id ?? null),
      );
      resolve();
    });
  });
  return {
    store,
    listen: listeners.startListening,
    opened,
    persist: () => persistor.flush(),
  };
}
