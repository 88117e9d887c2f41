import type {SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../ui';
import {accountLabel, networkIcons} from './NetworkIcon';

interface AccountChipsProps {
  accounts: SocialAccount[];
  selectedIds: string[];
  onPress: (accountId: string) => void;
  /** Adds an "All" chip, which is on while no account is. */
  onPressAll?: () => void;
  multiple?: boolean;
  wrap?: boolean;
}

export function AccountChips({
  accounts,
  selectedIds,
  onPress,
  onPressAll,
  multiple,
  wrap,
}: AccountChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipRow label={t('common.account.group')} wrap={wrap}>
      {onPressAll && (
        <Chip
          label={t('common.account.all')}
          selected={selectedIds.length === 0}
          onPress={onPressAll}
        />
      )}
      {accounts.map(account => (
        <Chip
          key={account.id}
          label={account.handle}
          aria-label={accountLabel(account)}
          icon={networkIcons[account.network]}
          selected={selectedIds.includes(account.id)}
          multiple={multiple}
          onPress={() => onPress(account.id)}
        />
      ))}
    </ChipRow>
  );
}
