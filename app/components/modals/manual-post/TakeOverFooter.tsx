import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {claimPost} from '../../../lib/services/reminders/handWrites';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {Button, useToast} from '../../ui';

interface TakeOverFooterProps {
  postId: string;
}

export function TakeOverFooter({postId}: TakeOverFooterProps): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const toast = useToast();
  const takeOver = useAction(async () => {
    if ((await claimPost(runtime, postId, true)) === 'unchecked') {
      toast({message: t('manual.claimed.needsConnection')});
    }
  });
  return (
    <Button
      grow
      variant="outline"
      label={t('manual.claimed.takeOver')}
      busy={takeOver.isBusy}
      onPress={takeOver.run}
    />
  );
}
