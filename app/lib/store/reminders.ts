import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {notificationIdOf, type PushMessage} from '@ninefold/core';
import type {SavedSlide} from '../platform/handOff';
import type {NotificationAccess} from '../platform/notifications';
import type {ById} from './records';

const MOST_TOLD = 200;
const MOST_IN_PROGRESS = 20;

/** How far this device has come with a post's three steps. */
export interface HandProgress {
  /** The due time and the slides that it is true of. */
  basis: string;
  copiedCaption?: string;
  saved?: SavedSlide[];
  /** `away` lasts until the person has been asked whether it went out. */
  trip?: 'away' | 'back';
  /** The post's time when the trip began. */
  seenDueAt?: string;
}

/** What this device knows of its own notifications. */
interface RemindersState {
  isPushOn: boolean;
  isPromptDismissed: boolean;
  access: NotificationAccess | null;
  /** The latest message that each notification id has shown. */
  told: ById<Pick<PushMessage, 'kind' | 'at'>>;
  /** When each notification that was set ahead fires. */
  planned: ById<string>;
  progress: ById<HandProgress>;
  /** The posts whose media is being saved, which goes on if their screen is closed. */
  saving: ById<true>;
}

const initialState: RemindersState = {
  isPushOn: true,
  isPromptDismissed: false,
  access: null,
  told: {},
  planned: {},
  progress: {},
  saving: {},
};

function withLatest<Item>(
  byId: ById<Item>,
  [id, item]: [string, Item],
  most: number,
): ById<Item> {
  const others = Object.entries(byId).filter(([other]) => other !== id);
  return Object.fromEntries([...others.slice(1 - most), [id, item]]);
}

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    pushToggled(state, {payload}: PayloadAction<boolean>) {
      state.isPushOn = payload;
    },
    promptDismissed(state) {
      state.isPromptDismissed = true;
    },
    accessRead(state, {payload}: PayloadAction<NotificationAccess>) {
      state.access = payload;
    },
    messageTold(state, {payload}: PayloadAction<PushMessage>) {
      const {kind, at} = payload;
      const id = notificationIdOf(payload);
      if (at > (state.told[id]?.at ?? '')) {
        state.told = withLatest(state.told, [id, {kind, at}], MOST_TOLD);
      }
    },
    remindersPlanned(state, {payload}: PayloadAction<ById<string>>) {
      state.planned = payload;
    },
    savingBegan({saving}, {payload: postId}: PayloadAction<string>) {
      saving[postId] = true;
    },
    savingEnded({saving}, {payload: postId}: PayloadAction<string>) {
      delete saving[postId];
    },
    progressMade(
      state,
      {payload}: PayloadAction<HandProgress & {postId: string}>,
    ) {
      const {postId, ...made} = payload;
      const before = state.progress[postId];
      const kept = before?.basis === made.basis ? before : null;
      state.progress = withLatest(
        state.progress,
        [postId, {...kept, ...made}],
        MOST_IN_PROGRESS,
      );
    },
  },
  selectors: {
    selectIsPushOn: state => state.isPushOn,
    selectAccess: state => state.access,
  },
});

export const {
  pushToggled,
  promptDismissed,
  accessRead,
  messageTold,
  remindersPlanned,
  savingBegan,
  savingEnded,
  progressMade,
} = remindersSlice.actions;
export const {selectIsPushOn, selectAccess} = remindersSlice.selectors;
