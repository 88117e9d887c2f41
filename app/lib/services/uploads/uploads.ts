import {v4 as newId} from 'uuid';
import {labelFromFileName} from '@ninefold/core';
import type {DeviceFile} from '../../platform/files';
import {syncStarted} from '../../store/connection';
import {selectUser, signedOut} from '../../store/session';
import {
  uploadLeft,
  uploadsAdded,
  type PendingUpload,
  type Upload,
} from '../../store/uploads';
import type {Basics} from '../basics';
import {cacheMediaForOffline} from '../media/loadMedia';
import type {Sync} from '../sync/sync';
import {createCourier, type Courier} from './courier';
import {createLanes} from './lanes';
import {isTooLarge} from './prepareFile';
import {forgetUpload, readUploads, storeUpload} from './uploadStorage';

export interface Uploads {
  /** Shows the files at once, stores them and sends them. Gives each one's `uploadId`. */
  add(workspaceId: string, files: DeviceFile[]): string[];
  cancel(uploadId: string): void;
}

export function createUploads(basics: Basics, sync: Sync): Uploads {
  const {store, platform, listen} = basics;
  const lanes = createLanes();
  // Ended uploads stay in here, so that one on its way out of storage is not read back in.
  const known = new Map<string, Courier | 'storing' | 'cancelled'>();
  let lastStored = Promise.resolve();
  let lastPosition = 0;

  const userId = (): string => selectUser(store.getState())?.id ?? '';

  function show(uploads: Upload[], stage: PendingUpload['stage']): void {
    store.dispatch(
      uploadsAdded(uploads.map(each => ({...each, stage, progress: 0}))),
    );
  }

  function start(upload: Upload, isStored: boolean): void {
    const courier = createCourier(basics, upload, isStored);
    known.set(upload.id, courier);
    lanes.enter(courier);
  }

  async function takeIn(picked: Upload): Promise<void> {
    // A file that is likely to be refused is not worth a copy.
    const {upload, isStored} = isTooLarge(picked.file)
      ? {upload: picked, isStored: false}
      : await storeUpload(platform, picked);
    if (known.get(upload.id) === 'storing') {
      start(upload, isStored);
    } else if (known.get(upload.id) === 'cancelled') {
      await Promise.allSettled([forgetUpload(platform, upload)]);
    }
  }

  function add(workspaceId: string, files: DeviceFile[]): string[] {
    const uploads = files.map(file => ({
      id: newId(),
      userId: userId(),
      workspaceId,
      position: (lastPosition = Math.max(Date.now(), lastPosition + 1)),
      label: labelFromFileName(file.name),
      file,
    }));
    show(uploads, 'sending');
    for (const upload of uploads) {
      known.set(upload.id, 'storing');
      // One after another, since a browser reads each file whole to copy it.
      lastStored = lastStored.then(() => takeIn(upload));
    }
    return uploads.map(({id}) => id);
  }

  function stop(id: string, how: 'cancel' | 'halt'): void {
    const courier = known.get(id);
    if (typeof courier === 'object') {
      lanes.leave(courier);
      void courier[how]();
    }
    if (how === 'cancel') {
      known.set(id, 'cancelled');
      store.dispatch(uploadLeft(id));
    } else {
      known.delete(id);
    }
  }

  listen({
    actionCreator: syncStarted,
    async effect() {
      lanes.endPauses();
      const left = (await readUploads(platform, userId()))
        .filter(upload => upload.userId === userId() && !known.has(upload.id))
        .sort((a, b) => a.position - b.position);
      show(left, 'waiting');
      left.forEach(upload => start(upload, true));
    },
  });
  listen({
    actionCreator: signedOut,
    effect: ({payload}) =>
      [...known.keys()].forEach(id =>
        stop(id, payload === 'chosen' ? 'cancel' : 'halt'),
      ),
  });
  sync.after(() => cacheMediaForOffline(basics));

  return {add, cancel: id => stop(id, 'cancel')};
}
