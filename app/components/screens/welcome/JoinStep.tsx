import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {InvitePreview} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser} from '../../../lib/store/session';
import {SubmitButton} from '../../forms';
import {Avatar, Banner, Button, Card, Row} from '../../ui';
import {useSignOut} from '../settings/useSignOut';
import {useEnterWorkspace} from './useEnterWorkspace';
import {WelcomeFrame} from './WelcomeFrame';

export interface JoinStepProps extends InvitePreview {
  code: string;
}

export function JoinStep({
  code,
  email,
  workspaceName,
}: JoinStepProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {request} = useRuntime();
  const user = useAppSelector(selectUser);
  const signOut = useSignOut();
  const enter = useEnterWorkspace();
  // The code works once, so a second try after a lost reply must count as the first.
  const [idempotencyKey] = useState(() => uuid());
  const join = useAction(async () => {
    const workspace = await request('acceptInvite', {code}, idempotencyKey);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    enter(workspace);
  });

  // After a reload this starts under the form that the person had chosen.
  const [hasAgreed, setAgreed] = useState(
    () => !user && !navigation.isFocused(),
  );
  const isInvited = user?.email === email;
  const carryOn = useEffectEvent(() => join.run());
  useEffect(() => {
    if (hasAgreed && isInvited) {
      void carryOn();
    }
  }, [hasAgreed, isInvited]);

  function joinAfter(screen: 'SignUp' | 'SignIn'): void {
    setAgreed(true);
    navigation.navigate(screen, {email, invite: code});
  }

  return (
    <WelcomeFrame
      illustrated
      title={t('welcome.invite.title')}
      message={t('welcome.invite.role')}>
      <Card list>
        <Row
          leading={<Avatar name={workspaceName} />}
          title={workspaceName}
          subtitle={t('welcome.invite.sentTo', {email})}
        />
      </Card>
      {isInvited && (
        <SubmitButton form={join} label={t('welcome.invite.join')} />
      )}
      {user && !isInvited && (
        <>
          <Banner
            tone="warning"
            message={t('welcome.invite.otherAddress', {email: user.email})}
          />
          <Button
            variant="secondary"
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
        </>
      )}
      {!user && (
        <>
          <Button
            label={t('welcome.invite.signUp')}
            onPress={() => joinAfter('SignUp')}
          />
          <Button
            variant="secondary"
            label={t('welcome.invite.signIn')}
            onPress={() => joinAfter('SignIn')}
          />
        </>
      )}
    </WelcomeFrame>
  );
}
