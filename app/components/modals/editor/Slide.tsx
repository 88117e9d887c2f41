import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import type {MediaItem} from '@ninefold/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, type ColorName} from '../../../styles/theme';
import {Thumbnail} from '../../shared';
import {Pill} from '../../ui';

/** Four fit across the smallest phone. */
export const slideSize = {width: 76, height: 95};

interface SlideProps {
  item?: MediaItem;
  number: number;
  outline?: ColorName;
}

export function Slide({item, number, outline}: SlideProps): ReactElement {
  return (
    <Thumbnail uri={item?.thumbUrl} style={slideSize}>
      <Pill
        tone="overlay"
        label={String(number)}
        icon={item?.type === 'video' ? faPlay : undefined}
        style={styles.number}
      />
      {outline && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            {borderColor: colors[outline]},
          ]}
        />
      )}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  number: {position: 'absolute', top: space.xs, left: space.xs},
  outline: {borderWidth: 3, borderRadius: radius.control},
});
