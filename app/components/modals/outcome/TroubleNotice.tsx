import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {mayReschedule} from '@ninefold/core';
import {useMayReconnect} from '../../screens/accounts/useMayReconnect';
import {Banner, Button, Text} from '../../ui';
import type {NoticeProps} from './noticeProps';
import {RescheduleDialog} from './RescheduleDialog';

/** Why a post failed, or why a scheduled one may, with the way to mend it. */
export function TroubleNotice({post, account}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mayReconnect = useMayReconnect(account);
  const [isRescheduling, setRescheduling] = useState(false);
  const hasFailed = mayReschedule(post);
  const needsReconnecting =
    post.errorMessage !== null && account.tokenStatus === 'expired';
  return (
    <>
      {post.errorMessage !== null && (
        <Banner
          tone={hasFailed ? 'danger' : 'warning'}
          icon={faTriangleExclamation}
          title={t(hasFailed ? 'outcome.failed' : 'outcome.warning')}
          message={post.errorMessage}
        />
      )}
      {needsReconnecting &&
        (mayReconnect ? (
          <Button
            variant="outline"
            label={t('outcome.reconnect')}
            onPress={() =>
              navigation.navigate('Connect', {accountId: account.id})
            }
          />
        ) : (
          <Text variant="small" color="quiet">
            {t('outcome.askToReconnect', {handle: account.handle})}
          </Text>
        ))}
      {hasFailed && !needsReconnecting && (
        <Button
          variant="outline"
          label={t('outcome.reschedule.open')}
          onPress={() => setRescheduling(true)}
        />
      )}
      {isRescheduling && (
        <RescheduleDialog onClose={() => setRescheduling(false)} />
      )}
    </>
  );
}
