import type {SocialAccount} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountChips, accountLabel, networkIcons} from '../../shared';
import {Button, Chip, Dialog} from '../../ui';
import {useFeedAccount} from './useFeedAccount';

interface AccountSwitchProps {
  account: SocialAccount;
}

/** One chip in place of a row of them, for a narrow column. */
export function AccountSwitch({account}: AccountSwitchProps): ReactElement {
  const {t} = useTranslation();
  const {accounts, choose} = useFeedAccount();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        label={account.handle}
        aria-label={t('feed.shownAccount', {account: accountLabel(account)})}
        icon={networkIcons[account.network]}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('feed.chooseAccount')}
          onClose={close}
          actions={
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={close}
            />
          }>
          <AccountChips
            accounts={accounts}
            selectedIds={[account.id]}
            onPress={id => {
              choose(id);
              close();
            }}
          />
        </Dialog>
      )}
    </>
  );
}
