import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectWorkspaces} from '../../../../lib/store/directory';
import {useAppDispatch, useAppSelector} from '../../../../lib/store/hooks';
import {selectUser, signedOut} from '../../../../lib/store/session';
import {FormDialog, PasswordField, useForm} from '../../../forms';
import {Banner} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';

export function DeleteMeDialog({onClose}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const names = (useAppSelector(selectWorkspaces) ?? [])
    .filter(({ownerId}) => ownerId === user?.id)
    .map(({name}) => name)
    .join(', ');
  const form = useForm('deleteMe', {
    fields: {password: ''},
    onDone: () => dispatch(signedOut('chosen')),
  });
  return (
    <FormDialog
      destructive
      title={t('settings.deleteMe.title')}
      message={t('settings.deleteMe.message')}
      form={form}
      submitLabel={t('common.delete')}
      disabled={names !== ''}
      onClose={onClose}>
      {names ? (
        <Banner
          tone="warning"
          message={t('settings.deleteMe.stillOwner', {names})}
        />
      ) : (
        <PasswordField {...form.field('password')} />
      )}
    </FormDialog>
  );
}
