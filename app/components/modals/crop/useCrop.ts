import {ApiError, type CropArea, type MediaItem} from '@ninefold/core';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as newId} from 'uuid';
import {sendFile} from '../../../lib/services/uploads/sendFile';
import {useAction, type RunningAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';

/** A slide, with the part of it to keep if it is to be cropped. */
export interface Cut {
  item: MediaItem;
  area?: CropArea;
}

/** Crops on the device and uploads each result as a new item. */
export function useCrop(
  onDone: (mediaIds: string[]) => void,
): RunningAction<[cuts: Cut[]]> & {progress: number} {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {imaging, files} = runtime.platform;
  const [progress, setProgress] = useState(0);
  // Remembered, so that trying again after a failure stores no crop twice.
  const begun = useRef(new Map<string, {id: string; mediaId?: string}>());
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function crop(
    {item, area}: Required<Cut>,
    stop: AbortController,
    onProgress: (sent: number) => void,
  ): Promise<string> {
    const key = JSON.stringify([item.id, area]);
    const upload = begun.current.get(key) ?? {id: newId()};
    begun.current.set(key, upload);
    if (!upload.mediaId) {
      const file = await imaging.crop(item.url, area).catch(() => {
        throw new ApiError(0, 'cropFailed', t('library.crop.failed'));
      });
      const parcel = {
        id: upload.id,
        workspaceId: item.workspaceId,
        label: item.label,
        file,
      };
      const cropped = await sendFile(runtime, parcel, stop, onProgress).finally(
        () => files.discard(file),
      );
      upload.mediaId = cropped.id;
    }
    return upload.mediaId;
  }

  const action = useAction(async (cuts: Cut[]) => {
    const stop = new AbortController();
    running.current = stop;
    const mediaIds: string[] = [];
    const report = (sent: number): void =>
      setProgress((mediaIds.length + sent) / cuts.length);
    report(0);
    for (const {item, area} of cuts) {
      mediaIds.push(area ? await crop({item, area}, stop, report) : item.id);
    }
    if (!stop.signal.aborted) {
      onDone(mediaIds);
    }
  });
  return {...action, progress};
}
