import type {PixelSize} from '@ninefold/core';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors} from '../../../styles/theme';

interface StageProps {
  picture: PixelSize;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dark ground that gives its children the largest box of the picture's shape. */
export function Stage({picture, style, children}: StageProps): ReactElement {
  const [room, setRoom] = useState<PixelSize>({width: 0, height: 0});
  const scale = Math.min(
    room.width / picture.width,
    room.height / picture.height,
  );
  return (
    <View style={[styles.ground, style]}>
      <View
        style={styles.room}
        onLayout={({nativeEvent}) => setRoom(nativeEvent.layout)}>
        <View
          style={[
            styles.box,
            {width: picture.width * scale, height: picture.height * scale},
          ]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {overflow: 'hidden', backgroundColor: colors.text},
  room: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  box: {position: 'absolute'},
});
