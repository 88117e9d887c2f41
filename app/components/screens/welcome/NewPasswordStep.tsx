import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RESET_MINUTES} from '@ninefold/core';
import {useAppDispatch} from '../../../lib/store/hooks';
import {signedIn} from '../../../lib/store/session';
import {
  CodeField,
  EmailField,
  PasswordField,
  SubmitButton,
  useForm,
} from '../../forms';
import {Banner, Button} from '../../ui';
import {WelcomeFrame} from './WelcomeFrame';

interface NewPasswordStepProps {
  email: string;
  wasJustSent: boolean;
  onAskAgain: () => void;
}

export function NewPasswordStep({
  email,
  wasJustSent,
  onAskAgain,
}: NewPasswordStepProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm('resetPassword', {
    fields: {email, code: '', password: ''},
    onDone: session => dispatch(signedIn(session)),
  });
  return (
    <WelcomeFrame
      title={t('welcome.reset.title')}
      message={t('welcome.reset.signsOut')}>
      {wasJustSent && (
        <Banner
          icon={faEnvelope}
          message={t('welcome.reset.sent', {email, minutes: RESET_MINUTES})}
        />
      )}
      <EmailField {...form.field('email')} />
      <CodeField
        label={t('welcome.reset.code')}
        autoFocus={wasJustSent}
        {...form.field('code')}
      />
      <PasswordField
        isNew
        label={t('welcome.reset.password')}
        {...form.field('password')}
      />
      <SubmitButton form={form} label={t('welcome.reset.submit')} />
      <Button
        variant="link"
        label={t('welcome.reset.again')}
        onPress={onAskAgain}
      />
    </WelcomeFrame>
  );
}
