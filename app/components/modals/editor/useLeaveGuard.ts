import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../ui';
import type {FormState} from './usePostForm';

/** Asks before unsaved edits are lost, however the editor is left. Returns the way out after a save. */
export function useLeaveGuard(
  {isDirty, discard, tool, showTool}: FormState,
  isSaving: boolean,
): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(isDirty || tool !== undefined, async ({data}) => {
    // A browser's Back knows only routes, and the picker is not one.
    if (tool && !isSaved.current) {
      return showTool(undefined);
    }
    const mayLeave =
      isSaved.current ||
      isSaving ||
      (await confirm({
        title: t('editor.leave.title'),
        message: t('editor.leave.message'),
        confirmLabel: t('editor.leave.confirm'),
        cancelLabel: t('editor.leave.cancel'),
        destructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
      discard();
    }
  });

  return () => {
    isSaved.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    discard();
  };
}
