import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {INVITE_DAYS} from '@ninefold/core';
import {useWorkspace} from '../../../lib/store/hooks';
import {EmailField, FormDialog, useForm} from '../../forms';
import {useToast} from '../../ui';

interface InviteDialogProps {
  onSent: () => void;
  onClose: () => void;
}

export function InviteDialog({
  onSent,
  onClose,
}: InviteDialogProps): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const form = useForm('sendInvite', {
    fields: {email: ''},
    given: {workspaceId: useWorkspace().id},
    onDone({email}) {
      toast({message: t('team.invite.sent', {email})});
      onSent();
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('team.invite.open')}
      message={t('team.invite.message', {days: INVITE_DAYS})}
      form={form}
      submitLabel={t('team.invite.send')}
      onClose={onClose}>
      <EmailField autoFocus autoComplete="off" {...form.field('email')} />
    </FormDialog>
  );
}
