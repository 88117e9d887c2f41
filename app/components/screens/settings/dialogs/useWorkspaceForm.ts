import type {InputOf} from '@ninefold/core';
import {workspaceSaved} from '../../../../lib/store/directory';
import {useAppDispatch, useWorkspace} from '../../../../lib/store/hooks';
import {useForm, type Form} from '../../../forms/useForm';

type Changes = Omit<InputOf<'changeWorkspace'>, 'workspaceId'>;

/** Saves what was typed or picked to the workspace in use. */
export function useWorkspaceForm<Key extends keyof Changes = never>(
  fields: Record<Key, string>,
  picked: Changes,
  onSaved: () => void,
): Form<Key> {
  const dispatch = useAppDispatch();
  return useForm('changeWorkspace', {
    fields,
    given: {...picked, workspaceId: useWorkspace().id},
    onDone(workspace) {
      dispatch(workspaceSaved(workspace));
      onSaved();
    },
  });
}
