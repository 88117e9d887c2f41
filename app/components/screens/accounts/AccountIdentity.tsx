import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {SocialAccount} from '@ninefold/core';
import {space} from '../../../styles/theme';
import {NetworkIcon} from '../../shared';
import {Avatar, Pill, Text} from '../../ui';

const statusLooks = {
  connected: {icon: faCheck, tone: 'success'},
  expired: {icon: faTriangleExclamation, tone: 'danger'},
} as const;

interface AccountIdentityProps {
  account: SocialAccount;
}

export function AccountIdentity({account}: AccountIdentityProps): ReactElement {
  const {t} = useTranslation();
  const {handle, network, kind, tokenStatus} = account;
  return (
    <View style={styles.row}>
      <Avatar name={handle} uri={account.avatarUrl} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text
            strong
            numberOfLines={2}
            style={styles.fill}>{`@${handle}`}</Text>
          <Pill
            label={t(`accounts.status.${tokenStatus}`)}
            {...statusLooks[tokenStatus]}
          />
        </View>
        <View style={styles.line}>
          <NetworkIcon network={network} />
          <Text variant="small" color="quiet" style={styles.fill}>
            {t(`accounts.kind.${network === 'photo' ? kind : network}`)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  fill: {flex: 1},
});
