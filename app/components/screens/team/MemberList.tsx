import {faUserMinus} from '@fortawesome/free-solid-svg-icons/faUserMinus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Membership} from '@ninefold/core';
import {selectIsOwner, selectMembers} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser} from '../../../lib/store/session';
import {space} from '../../../styles/theme';
import {Avatar, IconButton, Row, RowList, Section} from '../../ui';
import {RemoveMemberDialog} from './RemoveMemberDialog';

export function MemberList(): ReactElement {
  const {t} = useTranslation();
  const members = useAppSelector(selectMembers);
  const user = useAppSelector(selectUser);
  const isOwner = useAppSelector(selectIsOwner);
  const [removing, setRemoving] = useState<Membership | null>(null);
  return (
    <Section
      label={t('team.members')}
      hint={isOwner ? undefined : t('team.ownerEdits')}>
      <RowList>
        {members.map(member => {
          const {userId, displayName: name, email, role} = member;
          return (
            <Row
              key={userId}
              testID={`member-${email}`}
              leading={<Avatar name={name} size={36} />}
              title={userId === user?.id ? t('team.you', {name}) : name}
              subtitle={t('team.roleAndAddress', {
                role: t(`team.roles.${role}`),
                email,
              })}
              trailing={
                isOwner &&
                role !== 'owner' && (
                  <IconButton
                    icon={faUserMinus}
                    color="faint"
                    label={t('team.remove.named', {name})}
                    onPress={() => setRemoving(member)}
                    style={styles.remove}
                  />
                )
              }
            />
          );
        })}
      </RowList>
      {removing && (
        <RemoveMemberDialog
          member={removing}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  remove: {marginHorizontal: -space.sm},
});
