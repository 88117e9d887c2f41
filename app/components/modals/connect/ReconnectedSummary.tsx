import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SocialAccount} from '@ninefold/core';
import {useWorkspace} from '../../../lib/store/hooks';
import {AccountIdentity} from '../../screens/accounts/AccountIdentity';
import {usePostCounts} from '../../screens/accounts/usePostCounts';
import {Button, Card, ModalFrame, Text} from '../../ui';
import {RescheduleDialog} from '../outcome/RescheduleDialog';

interface ReconnectedSummaryProps {
  account: SocialAccount;
  onClose: () => void;
}

export function ReconnectedSummary({
  account,
  onClose,
}: ReconnectedSummaryProps): ReactElement {
  const {t} = useTranslation();
  const hasFailedPosts = Boolean(usePostCounts(account.id).data?.failed);
  // New times are planned in the workspace in use, which a mailed link may not be about.
  const [isOffering, setOffering] = useState(
    useWorkspace().id === account.workspaceId,
  );
  return (
    <ModalFrame
      title={t('accounts.connected.again')}
      onClose={onClose}
      footer={<Button grow label={t('common.done')} onPress={onClose} />}>
      <Card>
        <AccountIdentity account={account} />
      </Card>
      <Text color="quiet">{t('accounts.connected.auto')}</Text>
      {hasFailedPosts && isOffering && (
        <RescheduleDialog
          accountId={account.id}
          onClose={() => setOffering(false)}
        />
      )}
    </ModalFrame>
  );
}
