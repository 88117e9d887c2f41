import type {Post} from '@ninefold/core';
import {useEffect, useRef, useState} from 'react';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectAccounts} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {editorClosed} from '../../../lib/store/outbox';
import {
  editsChanged,
  editsDropped,
  editsHandedBack,
  editsHandedOver,
  selectEdits,
  selectOrigin,
} from '../../../lib/store/unsaved';
import type {EditorParams} from '../../../types/navigation';
import type {PostEdits, PostForm} from '../../../types/postForm';
import {differences, formOf, newForm, newlyAsked, only} from './form';

/** What lies over the editor: the media picker, or a slide being cropped. */
export type MediaTool = {name: 'picker'} | {name: 'crop'; slide: number};

export interface FormState {
  form: PostForm;
  /** The fields in which the form differs from the saved post. */
  edits: PostEdits;
  isDirty: boolean;
  /** The edits are from an earlier visit, which a crash or a restart cut short. */
  isRestored: boolean;
  tool?: MediaTool;
  showTool: (tool?: MediaTool) => void;
  change: (values: PostEdits) => void;
  discard: () => void;
  /** Leaves it to the outbox to keep the edits, unless the save is refused while the editor is open. */
  handOver: <Saved>(save: Promise<Saved>) => Promise<Saved>;
}

/** The person's edits lie over the live post, so the fields they left alone follow changes made elsewhere. */
export function usePostForm(params: EditorParams, post?: Post): FormState {
  const {store} = useRuntime();
  const workspace = useWorkspace();
  const accounts = useAppSelector(selectAccounts);
  const id = post?.id ?? workspace.id;
  const kept = useAppSelector(state => selectEdits(state, id));
  const [openedAt] = useState(Date.now);
  const [wasRestored, setRestored] = useState(kept !== undefined);
  const [tool, showTool] = useState<MediaTool>();
  const isOpen = useRef(false);
  const isSaving = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      if (isSaving.current) {
        store.dispatch(editorClosed());
        store.dispatch(editsDropped(id));
      }
    };
  }, [store, id]);

  const base = post
    ? formOf(post, workspace.timezone)
    : newForm(params, accounts, workspace, openedAt);
  // A slot or a photo that was just tapped wins over what an earlier visit left.
  const formWith = (edits?: PostEdits): PostForm => ({
    ...base,
    ...edits,
    ...only(base, newlyAsked(params, selectOrigin(store.getState(), id))),
  });
  const form = formWith(kept);
  const edited = differences(base, form);

  function discard(): void {
    // A slow save may end after its editor has closed, when the edits are a later visit's.
    if (isOpen.current) {
      store.dispatch(editsDropped(id));
      setRestored(false);
    }
  }

  function change(values: PostEdits): void {
    // Read afresh: a picker or a free slot may answer after more has been typed.
    const next = {...formWith(selectEdits(store.getState(), id)), ...values};
    const fields = differences(base, next);
    if (fields.length === 0) {
      discard();
    } else {
      store.dispatch(
        editsChanged({
          id,
          edits: post ? only(next, fields) : next,
          origin: params,
        }),
      );
    }
  }

  async function handOver<Saved>(save: Promise<Saved>): Promise<Saved> {
    store.dispatch(editsHandedOver(id));
    isSaving.current = true;
    try {
      return await save;
    } catch (error) {
      if (isOpen.current) {
        store.dispatch(editsHandedBack(id));
      }
      throw error;
    } finally {
      isSaving.current = false;
    }
  }

  const isDirty = edited.length > 0;
  return {
    form,
    edits: only(form, edited),
    isDirty,
    isRestored: wasRestored && isDirty,
    tool,
    showTool,
    change,
    discard,
    handOver,
  };
}
