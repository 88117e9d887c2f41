import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../../lib/store/hooks';
import {selectUser, userChanged} from '../../../../lib/store/session';
import {FormDialog, useForm} from '../../../forms';
import {Field} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';

export function DisplayNameDialog({onClose}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm('changeMe', {
    fields: {displayName: useAppSelector(selectUser)?.displayName ?? ''},
    onDone(user) {
      dispatch(userChanged(user));
      onClose();
    },
  });
  return (
    <FormDialog
      title={t('settings.you.displayName')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <Field
        autoFocus
        label={t('welcome.fields.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
    </FormDialog>
  );
}
