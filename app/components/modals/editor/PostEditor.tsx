import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../../../lib/store/connection';
import {useAppSelector} from '../../../lib/store/hooks';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {Button, ModalFrame, type ButtonProps} from '../../ui';
import {PostOutcome} from '../outcome/PostOutcome';
import {ChangedElsewhere, type TooLate} from './ChangedElsewhere';
import {DeleteButton} from './DeleteButton';
import {EditorFields} from './EditorFields';
import {EditorNotices} from './EditorNotices';
import {PostPreview} from './PostPreview';
import type {Intent} from './review';
import type {FormState} from './usePostForm';
import {useReview} from './useReview';
import {useSaving} from './useSaving';

interface PostEditorProps {
  post?: ShownPost;
  tooLate?: TooLate;
  /** The post is the cached one, and the server's is on its way. */
  isLoading: boolean;
  state: FormState;
  onConflict: () => void;
}

export function PostEditor({
  post,
  tooLate,
  isLoading,
  state,
  onConflict,
}: PostEditorProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  // Edits that came too late for their post are saved as a new one.
  const edited = tooLate ? undefined : post;
  const review = useReview(state, edited);
  const saving = useSaving(state, review.subject, edited);
  useEffect(() => {
    if (saving.error?.status === 409 || saving.error?.status === 404) {
      onConflict();
    }
  }, [saving.error, onConflict]);

  const doing = (intent: Intent): Pick<ButtonProps, 'busy' | 'onPress'> => ({
    busy: saving.busyWith === intent,
    onPress: () => review.allows(intent) && saving.save(intent),
  });
  const {slides, targets, keepsTime} = review.subject;
  const isTooLong = review.findings.some(({code}) => code === 'captionTooLong');
  const staysNotified = edited?.status === 'notified' && keepsTime;
  const outcome = edited && <PostOutcome post={edited} />;
  const outcomeLeads =
    Boolean(edited?.errorMessage) ||
    edited?.status === 'notified' ||
    edited?.status === 'skipped';
  // What is typed during a save would not be part of it.
  const fields = saving.busyWith ? {...state, change: () => {}} : state;

  return (
    <ModalFrame
      title={t(post ? 'editor.title.edit' : 'editor.title.new')}
      subtitle={edited && t(`common.status.${edited.status}`)}
      onClose={navigation.goBack}
      scrollRef={review.scrollRef}
      side={
        slides.length > 0 && (
          <PostPreview
            account={targets[0]?.account}
            slides={slides}
            caption={state.form.caption}
            captionLines={8}
          />
        )
      }
      actions={
        !tooLate && (
          <Button
            variant="link"
            label={t('editor.saveDraft')}
            {...doing('draft')}
          />
        )
      }
      notices={
        <>
          {post && (
            <ChangedElsewhere
              post={post}
              tooLate={tooLate}
              isLoading={isLoading}
              state={state}
              saving={saving}
            />
          )}
          <EditorNotices post={post} state={state} error={saving.error} />
        </>
      }
      footer={
        tooLate ? (
          <Button
            grow
            label={t('editor.notice.keepAsDraft')}
            {...doing('draft')}
          />
        ) : (
          <>
            {post && <DeleteButton post={post} onLeave={saving.leave} />}
            <Button
              variant="secondary"
              label={t('editor.postNow')}
              disabled={isTooLong || !isOnline}
              {...doing('now')}
            />
            <Button
              grow
              label={t(staysNotified ? 'common.save' : 'editor.schedule')}
              disabled={isTooLong}
              {...doing('schedule')}
            />
          </>
        )
      }>
      {outcomeLeads && outcome}
      <EditorFields postId={edited?.id} state={fields} review={review} />
      {!outcomeLeads && outcome}
    </ModalFrame>
  );
}
