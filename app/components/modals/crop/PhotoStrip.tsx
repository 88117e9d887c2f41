import type {MediaItem} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, radius, space, touchSize} from '../../../styles/theme';
import {Thumbnail} from '../../shared';
import {Touchable} from '../../ui';

interface PhotoStripProps {
  slides: MediaItem[];
  current: number;
  onChoose: (slide: number) => void;
}

/** The photos among the slides, so that each one's frame can be placed. */
export function PhotoStrip({
  slides,
  current,
  onChoose,
}: PhotoStripProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('library.crop.slides')}
      contentContainerStyle={styles.row}>
      {slides.map(
        ({type, thumbUrl}, slide) =>
          type === 'photo' && (
            <Touchable
              key={slide}
              role="radio"
              aria-checked={slide === current}
              aria-label={t('library.crop.slide', {number: slide + 1})}
              onPress={() => onChoose(slide)}
              style={[styles.choice, slide === current && styles.current]}>
              <Thumbnail uri={thumbUrl} style={styles.picture} />
            </Touchable>
          ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, justifyContent: 'center', gap: space.xs},
  choice: {
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  current: {borderColor: colors.action},
  picture: {width: touchSize, height: touchSize},
});
