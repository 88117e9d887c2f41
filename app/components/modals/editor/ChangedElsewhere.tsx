import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {differingFields, type EditableField, type Post} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {selectOutbox} from '../../../lib/store/outbox';
import {Banner, useToast} from '../../ui';
import {formFieldOf, formOf, only} from './form';
import type {FormState} from './usePostForm';
import type {Saving} from './useSaving';

/** Why edits can no longer go to the post that they were made on. */
export type TooLate = 'deleted' | 'locked';

interface ChangedElsewhereProps {
  post: Post;
  tooLate?: TooLate;
  isLoading: boolean;
  state: FormState;
  saving: Saving;
}

export function ChangedElsewhere({
  post,
  tooLate,
  isLoading,
  state,
  saving,
}: ChangedElsewhereProps): ReactElement | null {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const toast = useToast();
  const [seen, setSeen] = useState<Post | null>(post);
  const isRescheduling = useAppSelector(root =>
    selectOutbox(root).some(
      ({name, patches}) => name === 'reschedulePosts' && post.id in patches,
    ),
  );
  // Neither this person's own save nor the cache catching up on opening is news.
  const expectsChange =
    saving.busyWith || isRescheduling || (isLoading && !state.isDirty);
  if (expectsChange ? seen : !seen) {
    setSeen(expectsChange ? null : post);
  }
  if (!seen) {
    return null;
  }

  const look = {
    flush: true,
    tone: 'warning',
    icon: faArrowsRotate,
    title: t('editor.notice.changedTitle'),
  } as const;
  const named = (fields: EditableField[]): {fields: string} => ({
    fields: fields.map(field => t(`editor.field.${field}`)).join(', '),
  });
  const changed = differingFields(seen, post);
  const contested = changed.filter(field => formFieldOf[field] in state.edits);

  if (tooLate) {
    return <Banner {...look} message={t(`editor.notice.${tooLate}`)} />;
  }
  if (saving.error?.status === 409) {
    return <Banner {...look} message={saving.error.message} />;
  }
  if (contested.length > 0) {
    const fields = contested.map(field => formFieldOf[field]);
    const takeTheirs = (): void => {
      state.change(only(formOf(post, timezone), fields));
      toast({
        message: t('editor.notice.tookTheirs', named(contested)),
        action: {
          label: t('common.undo'),
          onPress: () => state.change(only(state.edits, fields)),
        },
      });
    };
    return (
      <Banner
        {...look}
        message={t('editor.notice.changedUnder', named(contested))}
        action={{
          label: t('editor.notice.useTheirs'),
          onPress: takeTheirs,
        }}
      />
    );
  }
  if (changed.length > 0 || seen.status !== post.status) {
    return (
      <Banner
        {...look}
        message={t(
          state.isDirty
            ? 'editor.notice.changedAround'
            : 'editor.notice.changed',
        )}
        onDismiss={() => setSeen(post)}
      />
    );
  }
  return saving.overwritten.length > 0 ? (
    <Banner
      {...look}
      message={t('editor.notice.overwrote', named(saving.overwritten))}
    />
  ) : null;
}
