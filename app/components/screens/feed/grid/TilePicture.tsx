import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FeedTile} from '../../../../lib/services/feed/tiles';
import {colors, space} from '../../../../styles/theme';
import {Thumbnail} from '../../../shared';
import {Text} from '../../../ui';

interface TilePictureProps {
  tile: FeedTile;
}

function Picture({tile}: TilePictureProps): ReactElement {
  const {t} = useTranslation();
  return tile.format === 'text' ? (
    <View style={styles.words}>
      <Text
        variant="label"
        color="selected"
        numberOfLines={4}
        maxFontSizeMultiplier={1.2}>
        {tile.caption.trim() || t('common.noCaption')}
      </Text>
    </View>
  ) : (
    // Keyed, since a recycled picture shows its last post until the new one has loaded.
    <Thumbnail key={tile.id} uri={tile.thumbUrl} style={styles.picture} />
  );
}

const drawnFrom = ['id', 'format', 'caption', 'thumbUrl'] as const;

/** A move changes a post's time, and leaves its picture alone. */
export const TilePicture = memo(Picture, (before, after) =>
  drawnFrom.every(field => before.tile[field] === after.tile[field]),
);

const styles = StyleSheet.create({
  picture: {flex: 1, borderRadius: 0},
  words: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: space.xl + space.xs,
    paddingHorizontal: space.sm,
    backgroundColor: colors.selectedGround,
  },
});
