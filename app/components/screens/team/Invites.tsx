import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, RowList, Section} from '../../ui';
import {InviteDialog} from './InviteDialog';
import {InviteRow} from './InviteRow';
import {useInvites} from './useInvites';

export function Invites(): ReactElement {
  const {t} = useTranslation();
  const {invites, error, reload} = useInvites();
  const [isInviting, setInviting] = useState(false);
  return (
    <>
      <Button
        icon={faUserPlus}
        label={t('team.invite.open')}
        onPress={() => setInviting(true)}
      />
      {(error || invites.length > 0) && (
        <Section label={t('team.invites.title')}>
          {error && (
            <Banner
              tone="warning"
              message={error.message}
              action={{label: t('common.retry'), onPress: reload}}
            />
          )}
          {invites.length > 0 && (
            <RowList>
              {invites.map(invite => (
                <InviteRow key={invite.id} invite={invite} onChanged={reload} />
              ))}
            </RowList>
          )}
        </Section>
      )}
      {isInviting && (
        <InviteDialog onSent={reload} onClose={() => setInviting(false)} />
      )}
    </>
  );
}
