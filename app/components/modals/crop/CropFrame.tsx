import {cropArea, type CropShape, type MediaItem} from '@ninefold/core';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {colors} from '../../../styles/theme';
import {WholePhoto} from '../media-preview/WholePhoto';

const STEP = 0.05;

/** By key, and by a screen reader's action. */
const moves: Record<string, number> = {
  ArrowUp: -STEP,
  ArrowLeft: -STEP,
  ArrowDown: STEP,
  ArrowRight: STEP,
  Home: -1,
  End: 1,
  decrement: -STEP,
  increment: STEP,
};

interface CropFrameProps {
  photo: MediaItem;
  shape: CropShape;
  position: number;
  onMove: (position: number) => void;
}

/** The frame is as large as fits, so it moves along one side only. */
export function CropFrame({
  photo,
  shape,
  position,
  onMove,
}: CropFrameProps): ReactElement {
  const {t} = useTranslation();
  const grip = useRef({at: 0, position});
  const [shown, setShown] = useState({width: 0, height: 0});
  const area = cropArea(photo, shape, position);
  const isSideways = photo.width - area.width > photo.height - area.height;
  const side = isSideways ? 'width' : 'height';
  const kept = area[side] / photo[side];
  const travel = Math.max(1, shown[side] * (1 - kept));

  const moveTo = (next: number): void => onMove(Math.min(1, Math.max(0, next)));
  const step = (name: string): void => moveTo(position + (moves[name] ?? 0));
  const pointOf = ({nativeEvent}: GestureResponderEvent): number =>
    isSideways ? nativeEvent.pageX : nativeEvent.pageY;
  const asSlider = Platform.select<object>({
    web: {
      role: 'slider',
      tabIndex: 0,
      onKeyDown: ({key}: {key: string}) => step(key),
    },
    // VoiceOver adjusts it only under this name.
    default: {accessibilityRole: 'adjustable'},
  });

  return (
    <View
      accessible
      aria-label={t('library.crop.frame')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(position * 100)}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) => step(nativeEvent.actionName)}
      {...asSlider}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={event => {
        grip.current = {at: pointOf(event), position};
      }}
      onResponderMove={event =>
        moveTo(
          grip.current.position + (pointOf(event) - grip.current.at) / travel,
        )
      }
      onLayout={({nativeEvent}) => setShown(nativeEvent.layout)}
      style={[styles.photo, isSideways && styles.sideways, draggable]}>
      <WholePhoto photo={photo} />
      <View style={[styles.cutAway, {flexGrow: position}]} />
      <View style={[styles.frame, {[side]: shown[side] * kept}]}>
        <View style={[styles.thirds, styles.columns]} />
        <View style={[styles.thirds, styles.rows]} />
      </View>
      <View style={[styles.cutAway, {flexGrow: 1 - position}]} />
    </View>
  );
}

// A browser would otherwise scroll or select under the pointer.
const draggable = Platform.select<object>({
  web: {
    cursor: 'move',
    touchAction: 'none',
    userSelect: 'none',
    outlineOffset: 3,
    outlineColor: colors.selectedLine,
  },
});

const styles = StyleSheet.create({
  photo: {flex: 1},
  sideways: {flexDirection: 'row'},
  cutAway: {backgroundColor: colors.scrim, opacity: 0.85},
  frame: {borderWidth: 2, borderColor: colors.inverse},
  thirds: {position: 'absolute', borderColor: colors.inverse, opacity: 0.5},
  columns: {
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rows: {
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
