import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../../../lib/store/hooks';
import {FormDialog} from '../../../forms';
import type {SettingDialogProps} from './dialogProps';
import {usePartFromWorkspace} from './usePartFromWorkspace';

export function LeaveDialog({onClose}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const leave = usePartFromWorkspace('leaveWorkspace');
  return (
    <FormDialog
      destructive
      title={t('settings.leave.title')}
      message={t('settings.leave.message', {name})}
      form={leave}
      submitLabel={t('settings.leave.confirm')}
      onClose={onClose}
    />
  );
}
