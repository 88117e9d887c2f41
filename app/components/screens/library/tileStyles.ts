import {StyleSheet} from 'react-native';

export const tileStyles = StyleSheet.create({
  // The focus ring is drawn inside, where the next tiles cannot cover it.
  cell: {width: '100%', aspectRatio: 1, padding: 1, outlineOffset: -3},
  picture: {flex: 1, borderRadius: 0, zIndex: -1},
});
