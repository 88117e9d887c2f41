import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../lib/store/hooks';
import {selectExpiredEmail, signedIn} from '../../../lib/store/session';
import type {RootScreenProps} from '../../../types/navigation';
import {EmailField, PasswordField, SubmitButton, useForm} from '../../forms';
import {Banner, Button} from '../../ui';
import {carriedAlong} from './carriedAlong';
import {OtherWay} from './OtherWay';
import {WelcomeFrame} from './WelcomeFrame';

export function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const form = useForm('signIn', {
    fields: {email: route.params?.email ?? expiredEmail ?? '', password: ''},
    onDone: session => dispatch(signedIn(session)),
  });
  return (
    <WelcomeFrame
      illustrated={expiredEmail === null}
      title={t('welcome.signIn.title')}
      message={t('welcome.signIn.message')}
      footer={
        <>
          <OtherWay
            prompt={t('welcome.signIn.isNew')}
            label={t('welcome.signUp.title')}
            onPress={() =>
              navigation.navigate(
                'SignUp',
                carriedAlong(form.values, route.params),
              )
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
      {expiredEmail !== null && (
        <Banner tone="warning" message={t('welcome.signIn.expired')} />
      )}
      <EmailField {...form.field('email')} />
      <PasswordField {...form.field('password')} />
      <SubmitButton form={form} label={t('welcome.signIn.title')} />
      <Button
        variant="link"
        label={t('welcome.signIn.forgot')}
        onPress={() =>
          navigation.navigate(
            'ResetPassword',
            carriedAlong(form.values, route.params),
          )
        }
      />
    </WelcomeFrame>
  );
}
