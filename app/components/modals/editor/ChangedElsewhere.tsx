import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {differingFields, type EditableField, type Post} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../../lib/store/hooks';
import {Banner} from '../../ui';
import {formFieldOf, formOf, only} from './form';
import type {FormState} from './usePostForm';
import type {Saving} from './useSaving';

/** Why edits can no longer go to the post that they were made on. */
export type TooLate = 'deleted' | 'locked';

interface ChangedElsewhereProps {
  post: Post;
  tooLate?: TooLate;
  state: FormState;
  saving: Saving;
}

export function ChangedElsewhere({
  post,
  tooLate,
  state,
  saving,
}: ChangedElsewhereProps): ReactElement | null {
  const {t} = useTranslation();
  const {timezone} = useWorkspace();
  const [seen, setSeen] = useState<Post | null>(post);
  // What happens to the post during a save is this person's own doing.
  if (saving.busyWith ? seen : !seen) {
    setSeen(saving.busyWith ? null : post);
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
    const theirs = only(
      formOf(post, timezone),
      contested.map(field => formFieldOf[field]),
    );
    return (
      <Banner
        {...look}
        message={t('editor.notice.changedUnder', named(contested))}
        action={{
          label: t('editor.notice.useTheirs'),
          onPress: () => state.change(theirs),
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
