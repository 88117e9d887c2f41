import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StackActions, useNavigation} from '@react-navigation/native';
import {networkLimits} from '@ninefold/core';
import {usePlatform} from '../../../lib/platform/context';
import {useAction} from '../../../lib/services/useAction';
import {Banner, Button, ErrorState, ModalFrame} from '../../ui';
import type {OpenSignIn} from './useSignIn';

interface SignInFrameProps extends OpenSignIn {
  onClose: () => void;
}

export function SignInFrame({
  network,
  url,
  Page,
  onClose,
}: SignInFrameProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {networkSignIn} = usePlatform();
  const [hasFailed, setFailed] = useState(false);

  const moveToBrowser = useAction(async () => {
    await networkSignIn.openInBrowser(url);
    onClose();
  });

  function onReturn(path: string): void {
    const ticket = /[?&]ticket=([\w-]+)/.exec(path)?.[1];
    if (ticket) {
      navigation.dispatch(StackActions.replace('Connected', {ticket}));
    } else {
      onClose();
    }
  }

  return (
    <ModalFrame
      title={networkLimits[network].name}
      scroll={false}
      onClose={onClose}
      notices={
        moveToBrowser.error && (
          <Banner
            flush
            tone="danger"
            message={t('accounts.signIn.noBrowser')}
          />
        )
      }
      actions={
        <Button
          variant="link"
          label={t('accounts.signIn.openInBrowser')}
          onPress={moveToBrowser.run}
        />
      }>
      {hasFailed ? (
        <ErrorState
          message={t('accounts.signIn.loadFailed')}
          onRetry={() => setFailed(false)}
        />
      ) : (
        <Page url={url} onReturn={onReturn} onError={() => setFailed(true)} />
      )}
    </ModalFrame>
  );
}
