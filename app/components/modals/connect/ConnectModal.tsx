import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import type {SocialAccount} from '@ninefold/core';
import {
  accountSaved,
  selectAccount,
  selectHasLoadedAccounts,
  selectIsOwner,
} from '../../../lib/store/directory';
import {useAppDispatch, useAppSelector} from '../../../lib/store/hooks';
import type {RootScreenProps} from '../../../types/navigation';
import {EmptyState, LoadingState, ModalFrame} from '../../ui';
import {AddAccount} from './AddAccount';
import {ConnectedSummary} from './ConnectedSummary';
import {Reconnect} from './Reconnect';
import {ReconnectedSummary} from './ReconnectedSummary';

/** Connect account, or Reconnect when the route names one. */
export function ConnectModal({
  route,
  navigation,
}: RootScreenProps<'Connect'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const accountId = route.params?.accountId;
  const account = useAppSelector(state =>
    selectAccount(state, accountId ?? ''),
  );
  const hasLoaded = useAppSelector(selectHasLoadedAccounts);
  const isOwner = useAppSelector(selectIsOwner);
  const [saved, setSaved] = useState<SocialAccount | null>(null);
  const onClose = navigation.goBack;

  function onSaved(result: SocialAccount): void {
    dispatch(accountSaved(result));
    setSaved(result);
  }

  if (saved) {
    return accountId ? (
      <ReconnectedSummary account={saved} onClose={onClose} />
    ) : (
      <ConnectedSummary accounts={[saved]} onClose={onClose} />
    );
  }
  if (account) {
    return <Reconnect account={account} onSaved={onSaved} onClose={onClose} />;
  }
  if (isOwner && !accountId) {
    return <AddAccount onSaved={onSaved} onClose={onClose} />;
  }
  return (
    <ModalFrame
      title={t(accountId ? 'accounts.reconnect' : 'accounts.connect')}
      onClose={onClose}>
      {hasLoaded ? (
        <EmptyState
          icon={faLinkSlash}
          title={t(accountId ? 'accounts.gone.title' : 'accounts.ownerOnly')}
          message={t(
            accountId ? 'accounts.gone.message' : 'accounts.empty.member',
          )}
        />
      ) : (
        <LoadingState />
      )}
    </ModalFrame>
  );
}
