import {draftLimits} from '@ninefold/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectMedia} from '../../../lib/store/media';
import {selectUploads} from '../../../lib/store/uploads';
import {useToast} from '../../ui';

/** An upload holds its place from the start, whichever finishes first. */
interface Place {
  mediaId?: string;
  uploadId?: string;
}

interface Picks {
  /** What the grid shows in each place: an item's id, or its upload's. */
  tileIds: string[];
  /** The picks that can be posted. */
  mediaIds: string[];
  toggle(mediaId: string): void;
  addUploads(uploadIds: string[]): void;
}

export function usePicks(initialIds: string[]): Picks {
  const {t} = useTranslation();
  const toast = useToast();
  const items = useAppSelector(selectMedia);
  const uploads = useAppSelector(selectUploads);
  const [chosen, setChosen] = useState<Place[]>(
    initialIds.map(mediaId => ({mediaId})),
  );

  // An upload that was refused or cancelled has neither id, and gives up its place.
  const places = chosen
    .map(({mediaId, uploadId}) => ({
      mediaId: mediaId ?? items.find(item => item.uploadId === uploadId)?.id,
      uploadId: uploads.find(({id}) => id === uploadId)?.id,
    }))
    .filter(({mediaId, uploadId}) => mediaId ?? uploadId);

  function add(more: Place[]): void {
    const room = draftLimits.slides - places.length;
    if (more.length > room) {
      toast({message: t('library.picker.full', {max: draftLimits.slides})});
    }
    setChosen(earlier => [...earlier, ...more.slice(0, room)]);
  }

  return {
    tileIds: places.flatMap(({mediaId, uploadId}) => uploadId ?? mediaId ?? []),
    mediaIds: places.flatMap(({mediaId}) => mediaId ?? []),
    toggle(mediaId) {
      const others = places.filter(place => place.mediaId !== mediaId);
      return others.length < places.length
        ? setChosen(others)
        : add([{mediaId}]);
    },
    addUploads: uploadIds => add(uploadIds.map(uploadId => ({uploadId}))),
  };
}
