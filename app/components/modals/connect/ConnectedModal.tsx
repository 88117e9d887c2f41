import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {idSchema, type Connection} from '@ninefold/core';
import {isRefusal} from '../../../lib/api/failures';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {accountSaved} from '../../../lib/store/directory';
import type {RootScreenProps} from '../../../types/navigation';
import {ErrorState, LoadingState, ModalFrame} from '../../ui';
import {ChooseAccounts} from './ChooseAccounts';
import {ConnectedSummary} from './ConnectedSummary';
import {ReconnectedSummary} from './ReconnectedSummary';

/** Where a network's sign-in comes back to, and where it starts to count. */
export function ConnectedModal({
  route,
  navigation,
}: RootScreenProps<'Connected'>): ReactElement {
  const {t} = useTranslation();
  const {request, store} = useRuntime();
  // Meta adds a fragment, which a phone's browser carries into the app link.
  const ticket = route.params?.ticket?.replace(/#.*/, '') ?? '';
  const [connection, setConnection] = useState<Connection | null>(null);

  const complete = useCallback(
    async (externalIds?: string[]) => {
      const answer = await request('completeConnection', {ticket, externalIds});
      if (answer.status === 'connected') {
        answer.accounts.forEach(account =>
          store.dispatch(accountSaved(account)),
        );
      }
      setConnection(earlier =>
        earlier?.status === 'connected' ? earlier : answer,
      );
    },
    [request, store, ticket],
  );
  const {error, reload} = useLoad(complete);

  // The Connect modal may still lie beneath this one.
  const onClose = (): void =>
    navigation.navigate('Tabs', {screen: 'Accounts'}, {pop: true});

  function startAgain(): void {
    navigation.popTo('Connect', {
      accountId: idSchema.safeParse(error?.details.accountId).data,
    });
  }

  if (connection?.status === 'choose') {
    return (
      <ChooseAccounts
        choices={connection.choices}
        onChoose={complete}
        onClose={onClose}
      />
    );
  }
  if (connection) {
    const reconnected = connection.accounts.find(
      ({id}) => id === connection.accountId,
    );
    return reconnected ? (
      <ReconnectedSummary account={reconnected} onClose={onClose} />
    ) : (
      <ConnectedSummary accounts={connection.accounts} onClose={onClose} />
    );
  }
  return (
    <ModalFrame title={t('accounts.connect')} onClose={onClose}>
      {error ? (
        <ErrorState
          title={t('accounts.signIn.failed')}
          message={error.message}
          onRetry={isRefusal(error) ? startAgain : reload}
        />
      ) : (
        <LoadingState message={t('accounts.signIn.finishing')} />
      )}
    </ModalFrame>
  );
}
