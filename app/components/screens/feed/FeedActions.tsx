import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../lib/platform/context';
import {Chip, IconButton} from '../../ui';
import type {Planner} from './usePlanner';
import {useRefresh} from './useRefresh';

type FeedActionsProps = Pick<
  Planner,
  'account' | 'reload' | 'isPreview' | 'togglePreview'
>;

export const FeedActions = memo(function RefreshAndPreview({
  account,
  reload,
  isPreview,
  togglePreview,
}: FeedActionsProps): ReactElement {
  const {t} = useTranslation();
  const hasNoPull = usePlatform().name === 'web';
  const refresh = useRefresh(account, reload);
  return (
    <View style={styles.actions}>
      {hasNoPull && (
        <IconButton
          icon={faRotateRight}
          color={refresh.isBusy ? 'outline' : 'quiet'}
          aria-busy={refresh.isBusy}
          label={t('feed.refresh')}
          onPress={refresh.run}
        />
      )}
      <Chip
        multiple
        icon={faEye}
        label={t('feed.preview')}
        selected={isPreview}
        onPress={togglePreview}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
