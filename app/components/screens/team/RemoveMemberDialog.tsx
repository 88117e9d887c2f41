import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Membership} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {
  membersLoaded,
  selectAccounts,
  selectMembers,
} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {FormDialog} from '../../forms';
import {accountLabel} from '../../shared';
import {Banner} from '../../ui';

interface RemoveMemberDialogProps {
  member: Membership;
  onClose: () => void;
}

export function RemoveMemberDialog({
  member: {workspaceId, userId, displayName},
  onClose,
}: RemoveMemberDialogProps): ReactElement {
  const {t} = useTranslation();
  const {request, store} = useRuntime();
  const members = useAppSelector(selectMembers);
  const approvedAlone = useAppSelector(selectAccounts).filter(
    ({approverIds}) => approverIds.length === 1 && approverIds[0] === userId,
  );
  const remove = useAction(async () => {
    await request('removeMember', {workspaceId, userId});
    const items = members.filter(other => other.userId !== userId);
    store.dispatch(membersLoaded({workspaceId, items}));
    onClose();
  });
  return (
    <FormDialog
      destructive
      title={t('team.remove.title', {name: displayName})}
      message={t('team.remove.message')}
      form={remove}
      submitLabel={t('team.remove.confirm')}
      onClose={onClose}>
      {approvedAlone.length > 0 && (
        <Banner
          tone="warning"
          message={t('team.remove.lastApprover', {
            accounts: approvedAlone.map(accountLabel).join(', '),
          })}
        />
      )}
    </FormDialog>
  );
}
