import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {networkLimits} from '@ninefold/core';
import {useTimeFormat} from '../../shared';
import {Banner} from '../../ui';
import type {NoticeProps} from './noticeProps';

export function PublishedNotice({post, account}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const network = networkLimits[account.network].name;
  const {errorMessage, permalink, publishedAt, updatedAt} = post;
  return (
    <Banner
      tone={errorMessage ? 'warning' : 'success'}
      icon={faCircleCheck}
      title={t('outcome.published.title', {network})}
      message={
        errorMessage ??
        t('outcome.published.since', {
          time: format.dayAndTime(publishedAt ?? updatedAt),
        })
      }
      action={
        permalink
          ? {
              label: t('outcome.published.view', {network}),
              onPress: () => Linking.openURL(permalink),
            }
          : undefined
      }
    />
  );
}
