import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../../../lib/store/hooks';
import {FormDialog} from '../../../forms';
import {Field} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';
import {usePartFromWorkspace} from './usePartFromWorkspace';

// A phone's keyboard adds capitals, spaces and curly quotes of its own.
const loosely = (name: string): string =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s'‘’"“”]/g, '');

export function DeleteWorkspaceDialog({
  onClose,
}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const {name} = useWorkspace();
  const [typed, setTyped] = useState('');
  const isConfirmed = loosely(typed) === loosely(name);
  const remove = usePartFromWorkspace('deleteWorkspace');
  return (
    <FormDialog
      destructive
      title={t('settings.deleteWorkspace.title')}
      message={t('settings.deleteWorkspace.message')}
      form={remove}
      submitLabel={t('common.delete')}
      disabled={!isConfirmed}
      onClose={onClose}>
      <Field
        label={t('welcome.fields.workspaceName')}
        hint={t('settings.deleteWorkspace.prompt', {name})}
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => isConfirmed && remove.run()}
      />
    </FormDialog>
  );
}
