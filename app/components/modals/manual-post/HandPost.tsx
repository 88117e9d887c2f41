import {faNoteSticky} from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {isToPost, mayHandPost, reminderFor} from '@ninefold/core';
import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/services/useRuntime';
import {StatusPill, useNow} from '../../shared';
import {Banner, Button, ModalFrame} from '../../ui';
import {CaptionCard} from './CaptionCard';
import {DoneFooter} from './DoneFooter';
import {OutcomeCard} from './OutcomeCard';
import {SlideStrip} from './SlideStrip';
import {Steps} from './steps/Steps';
import {TakeOverFooter} from './TakeOverFooter';
import {ToPostFooter} from './ToPostFooter';
import {ToPostNotices} from './ToPostNotices';
import type {Scene} from './scene';
import {useHandActions} from './useHandActions';
import {useHandWords} from './useHandWords';
import {usePostSlides} from './usePostSlides';

interface HandPostProps {
  scene: Scene;
  onClose: () => void;
  onEdit: () => void;
  onNext: (postId: string) => void;
}

export function HandPost({
  scene,
  onClose,
  onEdit,
  onNext,
}: HandPostProps): ReactElement {
  const {t} = useTranslation();
  const {post, account, member} = scene;
  const {reminders} = useRuntime();
  const {due, rival, snoozeEnd} = useHandWords(post);
  const {act, refusal} = useHandActions(scene);
  const isWaiting = isToPost(post, useNow());
  const isMine = isWaiting && mayHandPost(account, member);
  const slides = usePostSlides(post, isMine);

  const remindedAt =
    isWaiting && !snoozeEnd && (post.snoozedUntil ?? post.scheduledAt);
  const dismiss = useEffectEvent((at: string) =>
    reminders.dismiss(reminderFor(post, account, at)),
  );
  useEffect(() => {
    if (remindedAt) {
      dismiss(remindedAt);
    }
  }, [remindedAt]);

  function footer(): ReactElement {
    if (!isMine) {
      return <DoneFooter onClose={onClose} onNext={onNext} />;
    }
    return rival ? (
      <TakeOverFooter postId={post.id} />
    ) : (
      <ToPostFooter post={post} act={act} onSnoozed={onClose} />
    );
  }

  return (
    <ModalFrame
      title={t('manual.title', {handle: account.handle})}
      subtitle={due}
      onClose={onClose}
      actions={
        <StatusPill post={isWaiting ? {...post, status: 'notified'} : post} />
      }
      notices={
        <>
          {refusal ? <Banner flush tone="danger" message={refusal} /> : null}
          {isWaiting && <ToPostNotices scene={scene} />}
        </>
      }
      footer={footer()}>
      {!isWaiting && <OutcomeCard scene={scene} act={act} onEdit={onEdit} />}
      <SlideStrip post={post} slides={slides} />
      <CaptionCard caption={post.caption} />
      {isWaiting && post.note !== '' && (
        <Banner
          tone="warning"
          icon={faNoteSticky}
          title={t('manual.note')}
          message={post.note}
        />
      )}
      {isMine && (
        <Steps scene={scene} slides={slides} act={act} disabled={!!rival} />
      )}
      {isWaiting && (
        <Button
          variant="link"
          icon={faPen}
          label={t('manual.edit')}
          onPress={onEdit}
        />
      )}
    </ModalFrame>
  );
}
