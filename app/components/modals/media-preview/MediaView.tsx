import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {MEGABYTE, type MediaItem} from '@ninefold/core';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {clipLength, codecWarning} from '../../../lib/helpers/mediaWords';
import {usePlatform} from '../../../lib/platform/context';
import {colors, radius, space} from '../../../styles/theme';
import {Banner, Text} from '../../ui';
import {Stage} from './Stage';
import {WholePhoto} from './WholePhoto';

interface MediaViewProps {
  item: MediaItem;
}

/** The photo or the playing video, over its facts. */
export function MediaView({item}: MediaViewProps): ReactElement {
  const {t} = useTranslation();
  const {VideoPlayer} = usePlatform();
  const stage = [styles.stage, {maxHeight: useWindowDimensions().height / 2}];
  // A video must not play on under a post that was opened from here.
  const isInFront = useIsFocused();
  const [cannotPlay, setCannotPlay] = useState(false);
  const {width, height, durationSec, usedCount: count} = item;
  const name = item.label || t(`library.type.${item.type}`);
  const warning =
    codecWarning(item, t('library.preview.thisVideo')) ??
    (cannotPlay ? t('library.preview.cannotPlay') : null);
  const facts = [
    durationSec !== null && clipLength(durationSec),
    t('library.preview.pixels', {width, height}),
    t('library.preview.megabytes', {
      size: Math.max(0.1, item.sizeBytes / MEGABYTE).toFixed(1),
    }),
    count > 0
      ? t('library.preview.usedIn', {count})
      : t('library.preview.unused'),
  ];
  return (
    <View style={styles.column}>
      {item.type === 'photo' ? (
        <Stage picture={item} style={stage}>
          <View accessible role="img" aria-label={name} style={styles.fill}>
            <WholePhoto photo={item} />
          </View>
        </Stage>
      ) : (
        <View style={[stage, styles.player]}>
          {isInFront && (
            <VideoPlayer
              autoPlay
              uri={item.url}
              posterUri={item.thumbUrl}
              label={name}
              onError={() => setCannotPlay(true)}
              style={styles.fill}
            />
          )}
        </View>
      )}
      <Text variant="small" color="quiet" centered>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {warning !== null && (
        <Banner tone="warning" icon={faTriangleExclamation} message={warning} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: space.sm},
  stage: {height: 440, borderRadius: radius.card},
  player: {overflow: 'hidden', backgroundColor: colors.text},
  fill: {flex: 1},
});
