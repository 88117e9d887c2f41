import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import type {MediaItem} from '@ninefold/core';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {clipLength} from '../../../lib/helpers/mediaWords';
import {space} from '../../../styles/theme';
import {Thumbnail} from '../../shared';
import {Pill, Touchable} from '../../ui';
import {PickMark} from './PickMark';
import {tileStyles} from './tileStyles';

interface MediaTileProps {
  item: MediaItem;
  /** Left out where tiles open instead of being picked. */
  pickNumber?: number;
  onPress: (item: MediaItem) => void;
}

function Tile({item, pickNumber, onPress}: MediaTileProps): ReactElement {
  const {t} = useTranslation();
  const length =
    item.durationSec === null ? null : clipLength(item.durationSec);
  const isUsed = item.usedCount > 0;
  const words = [
    item.label,
    t(`library.type.${item.type}`),
    length,
    isUsed && t('library.used'),
  ];
  const isPickable = pickNumber !== undefined;
  return (
    <Touchable
      testID={`media-${item.id}`}
      role={isPickable ? 'checkbox' : 'button'}
      aria-checked={isPickable ? pickNumber > 0 : undefined}
      aria-label={words.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      style={tileStyles.cell}>
      <Thumbnail uri={item.thumbUrl} style={tileStyles.picture}>
        {isUsed && (
          <Pill
            tone="overlay"
            icon={faCheck}
            label={t('library.used')}
            style={styles.used}
          />
        )}
        {length !== null && (
          <Pill
            tone="overlay"
            icon={faPlay}
            label={length}
            style={styles.length}
          />
        )}
        {isPickable && <PickMark number={pickNumber} />}
      </Thumbnail>
    </Touchable>
  );
}

export const MediaTile = memo(Tile);

const styles = StyleSheet.create({
  used: {position: 'absolute', top: space.sm, right: space.sm},
  length: {position: 'absolute', bottom: space.sm, left: space.sm},
});
