import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {networkLimits, type SocialAccount} from '@ninefold/core';
import {AccountIdentity} from '../../screens/accounts/AccountIdentity';
import {useMayReconnect} from '../../screens/accounts/useMayReconnect';
import {networkIcons} from '../../shared';
import {Button, Card, InlineError, ModalFrame, Text} from '../../ui';
import {SignInFrame} from './SignInFrame';
import {ReplaceTokenForm} from './TokenForm';
import {useNetworkSetUps} from './useNetworkSetUps';
import {useSignIn} from './useSignIn';

interface ReconnectProps {
  account: SocialAccount;
  onSaved: (account: SocialAccount) => void;
  onClose: () => void;
}

export function Reconnect({
  account,
  onSaved,
  onClose,
}: ReconnectProps): ReactElement {
  const {id, workspaceId, network, handle} = account;
  const {t} = useTranslation();
  const setUp = useNetworkSetUps().data?.items.find(
    item => item.network === network,
  );
  const canReconnect = useMayReconnect(account);
  const signIn = useSignIn(workspaceId, id);
  const [isPasting, setPasting] = useState(false);
  const onlyByToken = canReconnect && setUp?.pastedToken && !setUp.signIn;
  const names = {network: networkLimits[network].name, handle};

  if (signIn.open) {
    return <SignInFrame {...signIn.open} onClose={signIn.close} />;
  }
  if (isPasting || onlyByToken) {
    return (
      <ReplaceTokenForm
        accountId={id}
        onSaved={onSaved}
        onClose={isPasting ? () => setPasting(false) : onClose}
      />
    );
  }
  return (
    <ModalFrame
      title={t('accounts.reconnect')}
      onClose={onClose}
      footer={
        canReconnect && (
          <Button
            grow
            icon={networkIcons[network]}
            label={t('accounts.ways.signIn', names)}
            busy={signIn.isBusy}
            onPress={() => signIn.run(network)}
          />
        )
      }>
      <Card>
        <AccountIdentity account={account} />
      </Card>
      <Text color="quiet">
        {canReconnect
          ? t('accounts.signIn.as', names)
          : t('accounts.trouble.askOthers')}
      </Text>
      {signIn.error && <InlineError message={signIn.error.message} />}
      {canReconnect && setUp?.pastedToken && (
        <Button
          variant="link"
          label={t('accounts.ways.token')}
          onPress={() => setPasting(true)}
        />
      )}
    </ModalFrame>
  );
}
