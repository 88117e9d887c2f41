import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {MorePages} from '../../../lib/services/feed/useProfilePosts';
import {colors} from '../../../styles/theme';
import {Button, floatingButtonClearance} from '../../ui';

interface GridFooterProps {
  more: MorePages;
}

export function GridFooter({more}: GridFooterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.footer}>
      {more.isBusy && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.action}
        />
      )}
      {more.error && (
        <Button
          variant="link"
          label={t('feed.loadOlder')}
          onPress={more.load}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    height: floatingButtonClearance,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
