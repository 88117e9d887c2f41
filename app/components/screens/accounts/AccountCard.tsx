import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {faUserCheck} from '@fortawesome/free-solid-svg-icons/faUserCheck';
import {expiresSoon, type SocialAccount} from '@ninefold/core';
import {selectIsOwner, selectMembers} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {radius, space, touchSize} from '../../../styles/theme';
import {accountLabel} from '../../shared';
import {Card, Divider, Icon, IconButton, Text, Touchable} from '../../ui';
import {AccountIdentity} from './AccountIdentity';
import {ApproversDialog} from './ApproversDialog';
import {ReconnectNotice} from './ReconnectNotice';
import {RemoveAccountDialog} from './RemoveAccountDialog';

interface AccountCardProps {
  account: SocialAccount;
}

export function AccountCard({account}: AccountCardProps): ReactElement {
  const {t} = useTranslation();
  const isOwner = useAppSelector(selectIsOwner);
  const names = useAppSelector(selectMembers)
    .filter(({userId}) => account.approverIds.includes(userId))
    .map(({displayName}) => displayName);
  const [dialog, setDialog] = useState<'approvers' | 'remove' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const approvers = (
    <>
      <Icon icon={faUserCheck} size={15} color="quiet" />
      <Text
        variant="small"
        color="quiet"
        numberOfLines={isOwner ? 1 : undefined}
        style={styles.names}>
        {names.length > 0
          ? t('accounts.approvers.named', {
              count: names.length,
              names: names.join(', '),
            })
          : t('accounts.approvers.none')}
      </Text>
    </>
  );

  return (
    <Card list role="group" aria-label={accountLabel(account)}>
      <View style={styles.summary}>
        <AccountIdentity account={account} />
        {(account.tokenStatus === 'expired' || expiresSoon(account)) && (
          <ReconnectNotice account={account} />
        )}
      </View>
      <Divider />
      {isOwner ? (
        <View style={styles.controls}>
          <Touchable
            style={styles.approvers}
            onPress={() => setDialog('approvers')}>
            {approvers}
            <Icon icon={faChevronRight} size={12} color="quiet" />
          </Touchable>
          <IconButton
            icon={faTrashCan}
            color="faint"
            label={t('accounts.remove.named', {name: accountLabel(account)})}
            onPress={() => setDialog('remove')}
          />
        </View>
      ) : (
        <View style={styles.approvers}>{approvers}</View>
      )}
      {dialog === 'approvers' && (
        <ApproversDialog account={account} onClose={closeDialog} />
      )}
      {dialog === 'remove' && (
        <RemoveAccountDialog account={account} onClose={closeDialog} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: space.md, paddingVertical: space.md},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: -space.sm,
  },
  approvers: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  names: {flexShrink: 1},
});
