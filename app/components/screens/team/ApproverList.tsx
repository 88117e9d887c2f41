import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  selectAccounts,
  selectIsOwner,
  selectMembers,
} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {accountLabel, networkIcons} from '../../shared';
import {Row, RowList, Section} from '../../ui';
import {ApproversDialog} from '../accounts/ApproversDialog';

export function ApproverList(): ReactElement | null {
  const {t} = useTranslation();
  const accounts = useAppSelector(selectAccounts);
  const members = useAppSelector(selectMembers);
  const isOwner = useAppSelector(selectIsOwner);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = accounts.find(({id}) => id === openId);
  const namesOf = (userIds: string[]): string =>
    members
      .filter(({userId}) => userIds.includes(userId))
      .map(({displayName}) => displayName)
      .join(', ');

  if (accounts.length === 0) {
    return null;
  }
  return (
    <Section label={t('team.approvers.title')} hint={t('team.approvers.hint')}>
      <RowList>
        {accounts.map(account => (
          <Row
            key={account.id}
            icon={networkIcons[account.network]}
            title={accountLabel(account)}
            subtitle={namesOf(account.approverIds) || t('team.approvers.none')}
            onPress={isOwner ? () => setOpenId(account.id) : undefined}
          />
        ))}
      </RowList>
      {open && (
        <ApproversDialog account={open} onClose={() => setOpenId(null)} />
      )}
    </Section>
  );
}
