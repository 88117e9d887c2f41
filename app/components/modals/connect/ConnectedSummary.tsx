import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SocialAccount} from '@ninefold/core';
import {selectAccounts} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {AccountIdentity} from '../../screens/accounts/AccountIdentity';
import {ApproversDialog} from '../../screens/accounts/ApproversDialog';
import {Button, Card, ModalFrame, Text} from '../../ui';

interface ConnectedSummaryProps {
  accounts: SocialAccount[];
  onClose: () => void;
}

export function ConnectedSummary({
  accounts,
  onClose,
}: ConnectedSummaryProps): ReactElement {
  const {t} = useTranslation();
  const stored = useAppSelector(selectAccounts);
  const [isChoosingApprovers, setChoosingApprovers] = useState(false);
  // Profile pictures reach the store a moment after the connection.
  const latest = accounts.map(
    account => stored.find(({id}) => id === account.id) ?? account,
  );
  const personal = latest.find(({kind}) => kind === 'personal');

  return (
    <ModalFrame
      title={t('accounts.connected.title', {count: accounts.length})}
      onClose={onClose}
      footer={
        <>
          <Button
            grow={!personal}
            variant={personal ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={onClose}
          />
          {personal && (
            <Button
              grow
              label={t('accounts.connected.chooseApprovers')}
              onPress={() => setChoosingApprovers(true)}
            />
          )}
        </>
      }>
      <Card>
        {latest.map(account => (
          <AccountIdentity key={account.id} account={account} />
        ))}
      </Card>
      <Text color="quiet">
        {t(
          personal ? 'accounts.connected.personal' : 'accounts.connected.auto',
        )}
      </Text>
      {personal && isChoosingApprovers && (
        <ApproversDialog account={personal} onClose={onClose} />
      )}
    </ModalFrame>
  );
}
