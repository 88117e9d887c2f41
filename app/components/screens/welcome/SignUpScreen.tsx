import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {workspacesLoaded} from '../../../lib/store/directory';
import {useAppDispatch} from '../../../lib/store/hooks';
import {signedIn} from '../../../lib/store/session';
import type {RootScreenProps} from '../../../types/navigation';
import {EmailField, PasswordField, SubmitButton, useForm} from '../../forms';
import {Field} from '../../ui';
import {carriedAlong} from './carriedAlong';
import {OtherWay} from './OtherWay';
import {WelcomeFrame} from './WelcomeFrame';

export function SignUpScreen({
  navigation,
  route,
}: RootScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const form = useForm('signUp', {
    fields: {displayName: '', email: route.params?.email ?? '', password: ''},
    onDone(session) {
      dispatch(signedIn(session));
      // A new user has none, so the picker need not appear while that is read.
      dispatch(workspacesLoaded([]));
    },
  });
  return (
    <WelcomeFrame
      title={t('welcome.signUp.title')}
      message={t('welcome.signUp.message')}
      footer={
        <OtherWay
          prompt={t('welcome.signUp.isKnown')}
          label={t('welcome.signIn.title')}
          onPress={() =>
            navigation.replace(
              'SignIn',
              carriedAlong(form.values, route.params),
            )
          }
        />
      }>
      <Field
        label={t('welcome.fields.name')}
        aside={t('welcome.fields.optional')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <EmailField {...form.field('email')} />
      <PasswordField isNew {...form.field('password')} />
      <SubmitButton form={form} label={t('welcome.signUp.title')} />
    </WelcomeFrame>
  );
}
