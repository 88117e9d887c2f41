import type {Post} from '@ninefold/core';
import {useEffect, useRef, useState} from 'react';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectAccounts} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {
  editsChanged,
  editsDropped,
  editsHandedBack,
  editsHandedOver,
  selectEdits,
} from '../../../lib/store/unsaved';
import type {EditorParams} from '../../../types/navigation';
import type {PostEdits, PostForm} from '../../../types/postForm';
import {differences, formOf, newForm, only} from './form';

export interface FormState {
  form: PostForm;
  /** The fields in which the form differs from the saved post. */
  edits: PostEdits;
  isDirty: boolean;
  /** The edits are from an earlier visit, which a crash or a restart cut short. */
  isRestored: boolean;
  change: (values: PostEdits) => void;
  discard: () => void;
  /** Leaves it to the outbox to keep the edits, unless the save is refused. */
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
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  const base = post
    ? formOf(post, workspace.timezone)
    : newForm(params, accounts, workspace, openedAt);
  const form = {...base, ...kept};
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
    const next = {...base, ...selectEdits(store.getState(), id), ...values};
    const fields = differences(base, next);
    if (fields.length === 0) {
      discard();
    } else {
      store.dispatch(
        editsChanged({id, edits: post ? only(next, fields) : next}),
      );
    }
  }

  function handOver<Saved>(save: Promise<Saved>): Promise<Saved> {
    store.dispatch(editsHandedOver(id));
    save.catch(() => {
      store.dispatch(editsHandedBack(id));
      // Closing the editor during the save dropped them.
      if (kept && !selectEdits(store.getState(), id)) {
        store.dispatch(editsChanged({id, edits: kept}));
      }
    });
    return save;
  }

  const isDirty = edited.length > 0;
  return {
    form,
    edits: only(form, edited),
    isDirty,
    isRestored: wasRestored && isDirty,
    change,
    discard,
    handOver,
  };
}
