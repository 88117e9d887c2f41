import type {MediaItem} from '@ninefold/core';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Thumbnail} from '../../shared';

interface WholePhotoProps {
  photo: MediaItem;
}

/** Fills a parent of its own shape. The thumbnail shows until the photo has loaded, and offline. */
export function WholePhoto({photo}: WholePhotoProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Thumbnail uri={photo.thumbUrl} style={styles.thumbnail}>
        <Image
          key={photo.url}
          source={{uri: photo.url}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      </Thumbnail>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
  thumbnail: {flex: 1, borderRadius: 0},
});
