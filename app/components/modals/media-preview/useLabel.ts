import type {MediaItem} from '@ninefold/core';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {asApiError} from '../../../lib/api/failures';
import {useAction, type RunningAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {mediaReceived} from '../../../lib/store/media';
import {useConfirm, useToast} from '../../ui';

interface LabelEditing {
  text: string;
  setText(text: string): void;
  isChanged: boolean;
  saving: RunningAction<[]>;
}

/** The label as it is typed. Leaving the screen saves it too. */
export function useLabel(item: MediaItem): LabelEditing {
  const {t} = useTranslation();
  const {request, store} = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? item.label;
  const isChanged = text.trim() !== item.label;

  async function save(): Promise<void> {
    if (isChanged) {
      const saved = await request('labelMedia', {
        mediaId: item.id,
        label: text,
      });
      store.dispatch(mediaReceived([saved]));
      setTyped(latest => (latest === text ? null : latest));
      toast({message: t('library.preview.labelSaved')});
    }
  }

  usePreventRemove(isChanged, async ({data}) => {
    const mayLeave = await save().then(
      () => true,
      error =>
        confirm({
          title: t('library.preview.discardTitle'),
          message: asApiError(error).message,
          confirmLabel: t('library.preview.discard'),
          cancelLabel: t('library.preview.keepEditing'),
          destructive: true,
        }),
    );
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {text, setText: setTyped, isChanged, saving: useAction(save)};
}
