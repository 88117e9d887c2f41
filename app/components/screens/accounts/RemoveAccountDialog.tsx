import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {networkLimits, type SocialAccount} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {accountsLoaded, selectAccounts} from '../../../lib/store/directory';
import {FormDialog} from '../../forms/FormDialog';
import {Banner, LoadingState, Text, useToast} from '../../ui';
import {usePostCounts} from './usePostCounts';

interface RemoveAccountDialogProps {
  account: SocialAccount;
  onClose: () => void;
}

export function RemoveAccountDialog({
  account,
  onClose,
}: RemoveAccountDialogProps): ReactElement {
  const {id: accountId, workspaceId, handle, network} = account;
  const {t} = useTranslation();
  const {request, store} = useRuntime();
  const toast = useToast();
  const {
    data: counts,
    isLoading,
    error: countError,
    reload,
  } = usePostCounts(accountId);
  const total = Object.values(counts ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );

  const remove = useAction(async () => {
    await request('removeAccount', {accountId});
    const items = selectAccounts(store.getState()).filter(
      ({id}) => id !== accountId,
    );
    store.dispatch(accountsLoaded({workspaceId, items}));
    toast({message: t('accounts.remove.done', {handle})});
  });

  return (
    <FormDialog
      title={t('accounts.remove.title', {handle})}
      onClose={onClose}
      form={remove}
      submitLabel={t('accounts.remove.confirm')}
      destructive
      disabled={!counts}>
      {isLoading && <LoadingState />}
      {counts && (
        <Text>
          {total > 0
            ? t('accounts.remove.posts', {count: total})
            : t('accounts.remove.noPosts')}
        </Text>
      )}
      {counts?.scheduled ? (
        <Banner
          tone="warning"
          message={t('accounts.remove.scheduled', {count: counts.scheduled})}
        />
      ) : null}
      <Text color="quiet">
        {t('accounts.remove.kept', {network: networkLimits[network].name})}
      </Text>
      {countError && (
        <Banner
          tone="danger"
          message={countError.message}
          action={{label: t('common.retry'), onPress: reload}}
        />
      )}
    </FormDialog>
  );
}
