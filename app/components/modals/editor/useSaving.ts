import type {ApiError, EditableField, Post, PostChanges} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {asApiError} from '../../../lib/api/failures';
import {postNow} from '../../../lib/services/posts/savePosts';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {noticeAdded} from '../../../lib/store/notices';
import type {PostEdits} from '../../../types/postForm';
import {navigationRef} from '../../navigation/navigationRef';
import {useTimeFormat} from '../../shared';
import {useConfirm, useToast} from '../../ui';
import {toFields} from './form';
import type {Intent, Subject} from './review';
import {saveChanges, saveNew, type Saved} from './saveForm';
import {useLeaveGuard} from './useLeaveGuard';
import type {FormState} from './usePostForm';
import {delayMessage, postNowQuestion, unscheduleQuestion} from './wording';

export interface Saving {
  save: (intent: Intent) => Promise<void>;
  busyWith?: Intent;
  error: ApiError | null;
  /** The last save replaced a change made elsewhere in these fields. */
  overwritten: EditableField[];
  /** Closes the editor without a question. */
  leave: () => void;
}

/** Save draft, Schedule and Post now. Without a post, they make one for each account. */
export function useSaving(
  state: FormState,
  {targets, timezone, keepsTime}: Subject,
  post?: Post,
): Saving {
  const {form, edits, isDirty, discard, handOver} = state;
  const {t} = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [lastIntent, setLastIntent] = useState<Intent>();
  const [overwritten, setOverwritten] = useState<EditableField[]>([]);

  const action = useAction(async (intent: Intent) => {
    setLastIntent(intent);
    await (intent === 'now' ? publish() : keep(intent));
  });
  const leave = useLeaveGuard(state, action.isBusy);

  function write(
    values: PostEdits,
    status?: PostChanges['status'],
  ): Promise<Saved> {
    const changes = {...toFields(values, timezone), status};
    return handOver(
      post
        ? saveChanges(runtime, post, changes)
        : saveNew(
            runtime,
            targets.map(({account}) => account.id),
            changes,
          ),
    );
  }

  function successMessage(intent: Intent): string {
    if (intent === 'draft' || !form.when) {
      return t('editor.done.draft');
    }
    return keepsTime
      ? t('editor.done.saved')
      : t('editor.done.scheduled', {
          day: format.day(form.when.day),
          time: format.clock(form.when.time),
        });
  }

  async function keep(intent: Intent): Promise<void> {
    const scheduled = keepsTime ? undefined : 'scheduled';
    const saved = await write(
      post ? edits : form,
      intent === 'draft' ? 'draft' : scheduled,
    );
    toast({
      message: saved.delay
        ? delayMessage(saved.delay, post)
        : successMessage(intent),
    });
    setOverwritten(saved.overwritten);
    if (saved.overwritten.length > 0) {
      discard();
    } else {
      leave();
      if (form.when && navigationRef.getCurrentRoute()?.name === 'Calendar') {
        navigationRef.setParams({day: form.when.day});
      }
    }
  }

  async function publish(): Promise<void> {
    const postIds =
      post && !isDirty
        ? [post.id]
        : (await write({...(post ? edits : form), when: undefined})).postIds;
    let message: string = t('editor.done.posting');
    for (const postId of postIds) {
      try {
        await postNow(runtime, postId);
      } catch (error) {
        if (post && navigation.isFocused()) {
          throw error;
        }
        // A new post's draft exists by now, so staying in the form would make it a second time.
        message = t('editor.done.notPosted', {
          reason: asApiError(error).message,
        });
        runtime.store.dispatch(noticeAdded({id: postId, postId, message}));
      }
    }
    toast({message});
    leave();
  }

  async function save(intent: Intent): Promise<void> {
    const unschedules =
      intent === 'draft' &&
      (post?.status === 'scheduled' || post?.status === 'notified');
    const question =
      intent === 'now'
        ? postNowQuestion(targets)
        : unschedules && unscheduleQuestion();
    if (!action.isBusy && (!question || (await confirm(question)))) {
      await action.run(intent);
    }
  }

  return {
    save,
    busyWith: action.isBusy ? lastIntent : undefined,
    error: action.error,
    overwritten,
    leave,
  };
}
