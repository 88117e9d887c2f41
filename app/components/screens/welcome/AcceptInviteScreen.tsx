import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../../types/navigation';
import {CodeField, SubmitButton, useForm} from '../../forms';
import {JoinStep, type JoinStepProps} from './JoinStep';
import {WelcomeFrame} from './WelcomeFrame';

interface InviteStepsProps {
  /** From the mailed link; empty when the code is to be typed. */
  linkedCode: string;
}

function InviteSteps({linkedCode}: InviteStepsProps): ReactElement {
  const {t} = useTranslation();
  const [invite, setInvite] = useState<JoinStepProps | null>(null);
  const form = useForm('previewInvite', {
    fields: {code: linkedCode},
    onDone: (preview, {code}) => setInvite({...preview, code}),
  });
  const lookUp = useEffectEvent(() => form.run());
  useEffect(() => {
    if (linkedCode) {
      void lookUp();
    }
  }, [linkedCode]);

  if (invite) {
    return <JoinStep {...invite} />;
  }
  return (
    <WelcomeFrame
      title={t('welcome.invite.title')}
      message={t('welcome.invite.message')}>
      <CodeField label={t('welcome.invite.code')} {...form.field('code')} />
      <SubmitButton form={form} label={t('welcome.invite.find')} />
    </WelcomeFrame>
  );
}

export function AcceptInviteScreen({
  route,
}: RootScreenProps<'AcceptInvite'>): ReactElement {
  const code = route.params?.code ?? '';
  // A second link, opened over the first, starts afresh.
  return <InviteSteps key={code} linkedCode={code} />;
}
