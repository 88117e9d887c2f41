import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {
  networkLimits,
  type MediaItem,
  type SocialAccount,
} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../lib/platform/context';
import {colors, radius, space} from '../../../styles/theme';
import {NetworkIcon, Thumbnail} from '../../shared';
import {Avatar, Card, IconButton, Pill, Text} from '../../ui';

/** A network shows every slide in the first one's shape, as far as it takes that shape. */
function frameRatio(first?: MediaItem, account?: SocialAccount): number {
  const {min, max} = networkLimits[account?.network ?? 'photo'].photoRatio ?? {
    min: 3 / 4,
    max: 3,
  };
  return first ? Math.min(Math.max(first.width / first.height, min), max) : 1;
}

interface PostPreviewProps {
  account?: SocialAccount;
  slides: (MediaItem | undefined)[];
  caption: string;
  captionLines?: number;
}

export function PostPreview({
  account,
  slides,
  caption,
  captionLines,
}: PostPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {VideoPlayer} = usePlatform();
  const [turned, setTurned] = useState(0);
  const index = Math.min(turned, slides.length - 1);
  const item = slides[index];
  const turn = (step: number): void =>
    setTurned((index + step + slides.length) % slides.length);

  return (
    <Card>
      {account && (
        <View style={styles.author}>
          <Avatar name={account.handle} uri={account.avatarUrl} size={32} />
          <Text variant="label" numberOfLines={1} style={styles.handle}>
            {account.handle}
          </Text>
          <NetworkIcon network={account.network} size={18} />
        </View>
      )}
      {slides.length > 0 && (
        <Thumbnail
          uri={item?.thumbUrl}
          style={{aspectRatio: frameRatio(slides[0], account)}}>
          {item?.type === 'photo' && (
            <Image
              key={item.id}
              aria-hidden
              source={{uri: item.url}}
              style={StyleSheet.absoluteFill}
            />
          )}
          {item?.type === 'video' && (
            <VideoPlayer
              key={item.id}
              uri={item.url}
              posterUri={item.thumbUrl}
              label={t('editor.preview.video')}
              style={StyleSheet.absoluteFill}
            />
          )}
          {slides.length > 1 && (
            <>
              <Pill
                tone="overlay"
                label={`${index + 1}/${slides.length}`}
                style={styles.count}
              />
              <View style={styles.arrows}>
                <IconButton
                  icon={faChevronLeft}
                  color="inverse"
                  label={t('editor.preview.previous')}
                  onPress={() => turn(-1)}
                  style={styles.arrow}
                />
                <IconButton
                  icon={faChevronRight}
                  color="inverse"
                  label={t('editor.preview.next')}
                  onPress={() => turn(1)}
                  style={styles.arrow}
                />
              </View>
            </>
          )}
        </Thumbnail>
      )}
      {caption ? (
        <Text selectable numberOfLines={captionLines}>
          {caption}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  author: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  handle: {flex: 1},
  count: {position: 'absolute', top: space.sm, right: space.sm},
  arrows: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  arrow: {borderRadius: radius.round, backgroundColor: colors.backdrop},
});
