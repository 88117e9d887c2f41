import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fromNow, type Invite} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {space} from '../../../styles/theme';
import {useTimeFormat} from '../../shared';
import {Button, InlineError, Pill, Text, useToast} from '../../ui';

interface InviteRowProps {
  invite: Invite;
  onChanged: () => void;
}

export function InviteRow({
  invite: {id, workspaceId, email, expiresAt},
  onChanged,
}: InviteRowProps): ReactElement {
  const {t} = useTranslation();
  const {request} = useRuntime();
  const toast = useToast();
  const format = useTimeFormat();
  const resend = useAction(async () => {
    await request('sendInvite', {workspaceId, email});
    toast({message: t('team.invite.sent', {email})});
    onChanged();
  });
  const revoke = useAction(async () => {
    await request('revokeInvite', {workspaceId, inviteId: id});
    toast({message: t('team.invites.revoked', {email})});
    onChanged();
  });
  const error = revoke.error ?? resend.error;
  return (
    <View role="group" aria-label={email} style={styles.invite}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text strong style={styles.address}>
            {email}
          </Text>
          {expiresAt < fromNow() ? (
            <Pill
              tone="warning"
              icon={faClock}
              label={t('team.invites.expired')}
            />
          ) : (
            <Text variant="small" color="quiet">
              {t('team.invites.expires', {
                day: format.day(format.wall(expiresAt).day),
              })}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          <Button
            variant="link"
            label={t('team.invites.resend')}
            busy={resend.isBusy}
            onPress={resend.run}
          />
          <Button
            variant="dangerLink"
            label={t('team.invites.revoke')}
            busy={revoke.isBusy}
            onPress={revoke.run}
          />
        </View>
      </View>
      {error && <InlineError message={error.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  invite: {paddingVertical: space.sm},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
  },
  words: {flexGrow: 1, flexShrink: 1, alignItems: 'flex-start'},
  address: {maxWidth: '100%'},
  actions: {flexDirection: 'row', marginHorizontal: -space.sm},
});
