import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SocialAccount} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {accountSaved, selectMembers} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {FormDialog} from '../../forms/FormDialog';
import {Toggle} from '../../ui';

interface ApproversDialogProps {
  account: SocialAccount;
  onClose: () => void;
}

export function ApproversDialog({
  account,
  onClose,
}: ApproversDialogProps): ReactElement {
  const {t} = useTranslation();
  const {request, store} = useRuntime();
  const members = useAppSelector(selectMembers);
  const [switched, setSwitched] = useState<Record<string, boolean>>({});
  const approves = (userId: string): boolean =>
    switched[userId] ?? account.approverIds.includes(userId);

  const save = useAction(async () => {
    const approverIds = members.map(({userId}) => userId).filter(approves);
    store.dispatch(
      accountSaved(
        await request('setApprovers', {accountId: account.id, approverIds}),
      ),
    );
    onClose();
  });

  return (
    <FormDialog
      title={t('accounts.approvers.title', {handle: account.handle})}
      message={t('accounts.approvers.explainer')}
      onClose={onClose}
      form={save}
      submitLabel={t('common.save')}
      disabled={members.length === 0}>
      <View>
        {members.map(({userId, displayName, email}) => (
          <Toggle
            key={userId}
            label={displayName}
            hint={email}
            value={approves(userId)}
            onChange={value => setSwitched({...switched, [userId]: value})}
          />
        ))}
      </View>
    </FormDialog>
  );
}
