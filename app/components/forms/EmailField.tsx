import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, type FieldProps} from '../ui';

export function EmailField(props: Partial<FieldProps>): ReactElement {
  const {t} = useTranslation();
  return (
    <Field
      label={t('welcome.fields.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
