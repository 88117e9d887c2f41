import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {SocialAccount} from '@ninefold/core';
import {useWorkspace} from '../../../lib/store/hooks';
import {colors} from '../../../styles/theme';
import {Banner, ErrorState, LoadingState, ModalFrame} from '../../ui';
import {HandleForm} from './HandleForm';
import {NetworkWays, type TypedWay} from './NetworkWays';
import {SignInFrame} from './SignInFrame';
import {TokenForm} from './TokenForm';
import {useNetworkSetUps} from './useNetworkSetUps';
import {useSignIn} from './useSignIn';

interface AddAccountProps {
  onSaved: (account: SocialAccount) => void;
  onClose: () => void;
}

export function AddAccount({onSaved, onClose}: AddAccountProps): ReactElement {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const networks = useNetworkSetUps();
  const signIn = useSignIn(workspace.id);
  const [way, setWay] = useState<TypedWay | null>(null);

  if (signIn.open) {
    return <SignInFrame {...signIn.open} onClose={signIn.close} />;
  }
  if (way) {
    const Form = way === 'handle' ? HandleForm : TokenForm;
    return (
      <Form
        workspaceId={workspace.id}
        onSaved={onSaved}
        onClose={() => setWay(null)}
      />
    );
  }
  return (
    <ModalFrame
      title={t('accounts.connect')}
      onClose={onClose}
      actions={
        signIn.isBusy && (
          <ActivityIndicator
            color={colors.action}
            aria-label={t('common.loading')}
          />
        )
      }
      notices={
        signIn.error && (
          <Banner flush tone="danger" message={signIn.error.message} />
        )
      }>
      {networks.isLoading && <LoadingState />}
      {networks.error && !networks.data && (
        <ErrorState
          message={networks.error.message}
          onRetry={networks.reload}
        />
      )}
      {networks.data?.items.map(setUp => (
        <NetworkWays
          key={setUp.network}
          setUp={setUp}
          onSignIn={() => signIn.run(setUp.network)}
          onChoose={setWay}
        />
      ))}
    </ModalFrame>
  );
}
