import type {MediaItem} from '@ninefold/core';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

interface WholePhotoProps {
  photo: MediaItem;
}

/** Fills a parent of its own shape. The thumbnail shows until the photo has loaded, and offline. */
export function WholePhoto({photo}: WholePhotoProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      {[photo.thumbUrl, photo.url].map(uri => (
        <Image
          key={uri}
          source={{uri}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: {pointerEvents: 'none'},
});
