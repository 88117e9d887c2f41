import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {colors, radius} from '../../styles/theme';
import {Text} from './Text';

interface AvatarProps {
  /** Its first letter shows until the picture does. */
  name: string;
  uri?: string | null;
  size?: number;
}

export function Avatar({name, uri, size = 44}: AvatarProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[styles.circle, {width: size, height: size}]}>
      <Text
        variant={size < 36 ? 'label' : 'heading'}
        color="selected"
        allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
      {uri ? <Image source={{uri}} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.selectedGround,
  },
});
