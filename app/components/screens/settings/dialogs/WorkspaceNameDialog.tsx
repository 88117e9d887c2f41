import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../../../lib/store/hooks';
import {FormDialog} from '../../../forms';
import {Field} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';
import {useWorkspaceForm} from './useWorkspaceForm';

export function WorkspaceNameDialog({
  onClose,
}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const form = useWorkspaceForm({name: useWorkspace().name}, {}, onClose);
  return (
    <FormDialog
      title={t('settings.workspace.rename')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <Field
        autoFocus
        label={t('welcome.fields.workspaceName')}
        autoCapitalize="words"
        {...form.field('name')}
      />
    </FormDialog>
  );
}
