import {importsPosts, type SocialAccount} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {asApiError} from '../../../lib/api/failures';
import {useAction, type RunningAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useToast} from '../../ui';

/** Has the server look at Instagram again, where it can, and then reads the feed afresh. */
export function useRefresh(
  account: SocialAccount,
  reload: () => void,
): RunningAction<[]> {
  const {t} = useTranslation();
  const {request} = useRuntime();
  const navigation = useNavigation();
  const toast = useToast();
  const accountId = account.id;
  const reconnect = {
    label: t('feed.reconnect'),
    onPress: () => navigation.navigate('Connect', {accountId}),
  };
  return useAction(async () => {
    try {
      if (importsPosts(account)) {
        await request('refreshProfile', {accountId});
        toast({message: t('feed.refreshed')});
      }
    } catch (error) {
      const {code, message} = asApiError(error);
      toast({
        message,
        action: code === 'needsReconnecting' ? reconnect : undefined,
      });
    }
    reload();
  });
}
