import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space} from '../../../styles/theme';
import {Text} from '../../ui';
import {FeedArt} from './FeedArt';

/** Stands beside the welcome forms on a wide screen. */
export function Pitch(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.column}>
        <View style={styles.feed}>
          <FeedArt rows={3} />
        </View>
        <Text variant="title" color="inverse" centered>
          {t('welcome.pitch.title')}
        </Text>
        <Text color="selectedGround" centered>
          {t('welcome.pitch.message')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '46%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: space.xxl,
    backgroundColor: colors.selected,
  },
  column: {width: '100%', maxWidth: 400, gap: space.sm},
  feed: {
    marginBottom: space.xl,
    padding: space.md,
    borderRadius: radius.card + space.md,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
