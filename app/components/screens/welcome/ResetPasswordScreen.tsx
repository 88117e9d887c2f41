import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../../types/navigation';
import {EmailField, SubmitButton, useForm} from '../../forms';
import {Button} from '../../ui';
import {NewPasswordStep} from './NewPasswordStep';
import {WelcomeFrame} from './WelcomeFrame';

export function ResetPasswordScreen({
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation();
  const [code, setCode] = useState<'none' | 'justSent' | 'sentEarlier'>('none');
  const form = useForm('requestPasswordReset', {
    fields: {email: route.params?.email ?? ''},
    onDone: () => setCode('justSent'),
  });
  if (code !== 'none') {
    return (
      <NewPasswordStep
        email={form.values.email.trim()}
        wasJustSent={code === 'justSent'}
        onAskAgain={() => setCode('none')}
      />
    );
  }
  return (
    <WelcomeFrame
      title={t('welcome.reset.title')}
      message={t('welcome.reset.message')}>
      <EmailField {...form.field('email')} />
      <SubmitButton form={form} label={t('welcome.reset.send')} />
      <Button
        variant="link"
        label={t('welcome.reset.haveCode')}
        onPress={() => setCode('sentEarlier')}
      />
    </WelcomeFrame>
  );
}
