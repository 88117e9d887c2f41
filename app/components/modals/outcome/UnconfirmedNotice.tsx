import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/theme';
import {Banner, Button, InlineError, useConfirm} from '../../ui';
import type {NoticeProps} from './noticeProps';
import {usePostAction} from './usePostAction';

export function UnconfirmedNotice({post, account}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const markLive = usePostAction('confirmPostLive', post.id);
  const tryAgain = usePostAction('tryPostAgain', post.id);
  const error = markLive.error ?? tryAgain.error;

  async function askThenTryAgain(): Promise<void> {
    const isSure = await confirm({
      title: t('outcome.unconfirmed.confirmTitle'),
      message: t('outcome.unconfirmed.confirmMessage', {
        handle: account.handle,
      }),
      confirmLabel: t('outcome.unconfirmed.confirm'),
    });
    if (isSure) {
      await tryAgain.run();
    }
  }

  return (
    <>
      <Banner
        tone="warning"
        icon={faCircleQuestion}
        title={t('outcome.unconfirmed.title')}
        message={post.errorMessage ?? t('rules.unconfirmed')}
      />
      <View style={styles.choices}>
        <Button
          grow
          variant="outline"
          label={t('outcome.unconfirmed.isLive')}
          busy={markLive.isBusy}
          disabled={tryAgain.isBusy}
          onPress={markLive.run}
        />
        <Button
          grow
          variant="outline"
          label={t('outcome.unconfirmed.tryAgain')}
          busy={tryAgain.isBusy}
          disabled={markLive.isBusy}
          onPress={askThenTryAgain}
        />
      </View>
      {error && <InlineError message={error.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
