import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../lib/store/hooks';
import {signedIn} from '../../../lib/store/session';
import type {RootScreenProps} from '../../../types/navigation';
import {EmailField, PasswordField, SubmitButton, useForm} from '../../forms';
import {Button} from '../../ui';
import {carriedEmail} from './carriedEmail';
import {OtherWay} from './OtherWay';
import {WelcomeFrame} from './WelcomeFrame';

export function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm('signIn', {
    fields: {email: route.params?.email ?? '', password: ''},
    onDone: session => dispatch(signedIn(session)),
  });
  return (
    <WelcomeFrame
      illustrated
      title={t('welcome.signIn.title')}
      message={t('welcome.signIn.message')}
      footer={
        <>
          <OtherWay
            prompt={t('welcome.signIn.isNew')}
            label={t('welcome.signUp.title')}
            onPress={() =>
              navigation.navigate('SignUp', carriedEmail(form.values))
            }
          />
          <Button
            variant="link"
            label={t('welcome.haveInvite')}
            onPress={() =>
              navigation.navigate('AcceptInvite', undefined, {pop: true})
            }
          />
        </>
      }>
      <EmailField {...form.field('email')} />
      <PasswordField {...form.field('password')} />
      <SubmitButton form={form} label={t('welcome.signIn.title')} />
      <Button
        variant="link"
        label={t('welcome.signIn.forgot')}
        onPress={() =>
          navigation.navigate('ResetPassword', carriedEmail(form.values))
        }
      />
    </WelcomeFrame>
  );
}
