import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faHand} from '@fortawesome/free-solid-svg-icons/faHand';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {mayHandPost} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineStrip} from '../../shared';
import {Banner} from '../../ui';
import type {Scene} from './scene';
import {useHandWords} from './useHandWords';

interface ToPostNoticesProps {
  scene: Scene;
}

export function ToPostNotices({
  scene: {post, account, member},
}: ToPostNoticesProps): ReactElement {
  const {t} = useTranslation();
  const {rival, snoozeEnd, when, nameOf} = useHandWords(post);
  if (!mayHandPost(account, member)) {
    const names = account.approverIds.map(nameOf).join(', ');
    return (
      <Banner
        flush
        icon={faLock}
        title={
          rival
            ? t('manual.claimed.title', {name: rival})
            : t('manual.notYours.title', {names})
        }
        message={t('manual.notYours.message')}
      />
    );
  }
  return (
    <>
      <OfflineStrip message={t('manual.offline')} />
      {rival && post.claimedAt ? (
        <Banner
          flush
          tone="warning"
          icon={faHand}
          title={t('manual.claimed.title', {name: rival})}
          message={t('manual.claimed.message', {when: when(post.claimedAt)})}
        />
      ) : null}
      {snoozeEnd ? (
        <Banner
          flush
          icon={faClock}
          message={t('manual.snoozed', {time: snoozeEnd})}
        />
      ) : null}
    </>
  );
}
