import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {mayStop, networkLimits} from '@ninefold/core';
import {useTimeFormat} from '../../shared';
import {Banner, Button, InlineError} from '../../ui';
import type {NoticeProps} from './noticeProps';
import {usePostAction} from './usePostAction';

export function PublishingNotice({post, account}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const stop = usePostAction('stopPost', post.id);
  const network = networkLimits[account.network].name;
  const {errorMessage, nextAttemptAt} = post;
  return (
    <>
      {errorMessage ? (
        <Banner
          tone="warning"
          icon={faClockRotateLeft}
          title={
            nextAttemptAt
              ? t('outcome.publishing.nextAttempt', {
                  time: format.time(nextAttemptAt),
                })
              : t('outcome.publishing.checking')
          }
          message={errorMessage}
        />
      ) : (
        <Banner
          icon={faPaperPlane}
          title={t('outcome.publishing.title', {network})}
          message={t('outcome.publishing.message', {network})}
        />
      )}
      {mayStop(post) && (
        <Button
          variant="secondary"
          label={t('outcome.publishing.stop')}
          busy={stop.isBusy}
          onPress={stop.run}
        />
      )}
      {stop.error && <InlineError message={stop.error.message} />}
    </>
  );
}
