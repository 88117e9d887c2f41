import {faNoteSticky} from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {editLock, isToPost, mayHandPost, reminderFor} from '@ninefold/core';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useRuntime} from '../../../lib/services/useRuntime';
import {StatusPill, useNow} from '../../shared';
import {Banner, Button, ModalFrame} from '../../ui';
import {DoubleTapShield} from '../../ui/overlays/DoubleTapShield';
import {CaptionCard} from './CaptionCard';
import {DoneFooter} from './DoneFooter';
import {OutcomeCard} from './OutcomeCard';
import {SlideStrip} from './SlideStrip';
import {ReturnQuestion} from './steps/ReturnQuestion';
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

  // Only on opening: when a later reminder comes, nobody may be looking at the screen.
  const dismiss = useEffectEvent(() => {
    const at = post.snoozedUntil ?? post.scheduledAt;
    if (at && isWaiting && !snoozeEnd) {
      reminders.dismiss(reminderFor(post, account, at));
    }
  });
  useEffect(() => dismiss(), []);

  // What became of the post, and Undo, are at the top.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!isWaiting) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [isWaiting]);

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
      title={t(`manual.title.${account.network}`, {handle: account.handle})}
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
      scrollRef={scrollRef}
      footer={
        <>
          {footer()}
          {/* Mark as posted takes the place of Take over, and Done takes its place. */}
          <DoubleTapShield key={`${isMine} ${rival}`} />
        </>
      }>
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
      {isMine && <Steps scene={scene} slides={slides} disabled={!!rival} />}
      {isWaiting && (
        <Button
          variant="link"
          icon={faPen}
          label={t('manual.edit')}
          onPress={onEdit}
        />
      )}
      {!editLock(post) && <ReturnQuestion scene={scene} act={act} />}
    </ModalFrame>
  );
}
