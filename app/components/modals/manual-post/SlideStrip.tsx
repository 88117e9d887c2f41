import type {MediaItem, Post} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Image,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {usePlatform} from '../../../lib/platform/context';
import {radius, space} from '../../../styles/theme';
import {Thumbnail} from '../../shared';
import {Pill} from '../../ui';

/** The slides get what the caption, the steps and the bars leave of the window. */
const OTHER_PARTS_HEIGHT = 580;
const NOTE_HEIGHT = 70;
const HEIGHT = {min: 180, max: 300};

// A keyboard can scroll only what it can focus.
const focusable = Platform.select({web: {tabIndex: 0 as const}});

interface SlideStripProps {
  post: Post;
  slides: MediaItem[] | null;
}

export function SlideStrip({
  post,
  slides,
}: SlideStripProps): ReactElement | null {
  const {t} = useTranslation();
  const {VideoPlayer} = usePlatform();
  const window = useWindowDimensions();
  const [stripWidth, setStripWidth] = useState(window.width);
  const total = post.mediaIds.length;
  if (total === 0) {
    return null;
  }

  const room =
    window.height - OTHER_PARTS_HEIGHT - (post.note ? NOTE_HEIGHT : 0);
  const ratios = post.mediaIds.map((_, index) => {
    const slide = slides?.[index];
    return slide ? slide.width / slide.height : 1;
  });
  // With several, the next one always peeks in.
  const widest = stripWidth - 2 * space.lg - (total > 1 ? space.xxl : 0);
  const height = Math.min(
    Math.max(room, HEIGHT.min),
    HEIGHT.max,
    widest / Math.max(...ratios),
  );
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('manual.slides.label')}
      {...focusable}
      onLayout={({nativeEvent}) =>
        setStripWidth(nativeEvent.layout.width || window.width)
      }
      style={styles.strip}
      contentContainerStyle={styles.row}>
      {ratios.map((ratio, index) => {
        const slide = slides?.[index];
        const position = index + 1;
        const label = t('manual.slides.slide', {position, total});
        const thumbUrl = index === 0 ? post.thumbUrl : slide?.thumbUrl;
        return (
          <Thumbnail
            key={`${position} ${slide?.id}`}
            uri={slide?.type === 'video' ? null : thumbUrl}
            style={[styles.slide, {height, width: height * ratio}]}>
            {slide?.type === 'photo' && (
              <Image
                accessible
                aria-label={label}
                source={{uri: slide.url}}
                style={StyleSheet.absoluteFill}
              />
            )}
            {slide?.type === 'video' && (
              <VideoPlayer
                uri={slide.url}
                posterUri={slide.thumbUrl}
                label={label}
                autoPlay={index === 0}
                style={StyleSheet.absoluteFill}
              />
            )}
            {total > 1 && (
              <Pill
                tone="overlay"
                label={`${position}/${total}`}
                style={styles.number}
              />
            )}
          </Thumbnail>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  row: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  slide: {borderRadius: radius.card},
  number: {position: 'absolute', top: space.sm, left: space.sm},
});
