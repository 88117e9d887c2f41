import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SocialAccount} from '@ninefold/core';
import {AccountIdentity} from '../../screens/accounts/AccountIdentity';
import {Button, Card, ModalFrame, Text} from '../../ui';

interface ReconnectedSummaryProps {
  account: SocialAccount;
  onClose: () => void;
}

export function ReconnectedSummary({
  account,
  onClose,
}: ReconnectedSummaryProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ModalFrame
      title={t('accounts.connected.again')}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}>
      <Card>
        <AccountIdentity account={account} />
      </Card>
      <Text color="quiet">{t('accounts.connected.auto')}</Text>
    </ModalFrame>
  );
}
