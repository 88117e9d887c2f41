import type {MoveLock} from '@ninefold/core';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {TimeFormat} from '../../../../lib/helpers/timeFormat';
import type {FeedTile} from '../../../../lib/services/feed/tiles';
import {colors, space} from '../../../../styles/theme';
import type {Drag} from '../drag/createDrag';
import {useDragState} from '../drag/dragState';
import {keyboardProps, screenReaderProps} from '../drag/withoutPointer';
import {LockReason} from './LockReason';
import {TileMarks} from './TileMarks';
import {TilePicture} from './TilePicture';
import {shortTime, spokenLabel, timeOf} from './tileWords';

interface TileProps {
  tile: FeedTile;
  lock: MoveLock | null;
  drag: Drag;
  format: TimeFormat;
  today: string;
  isNarrow: boolean;
  isPreview: boolean;
  onPress: (tile: FeedTile) => void;
}

export const Tile = memo(function FeedTileButton({
  tile,
  lock,
  drag,
  format,
  today,
  isNarrow,
  isPreview,
  onPress,
}: TileProps): ReactElement {
  const {store} = drag;
  const isLifted = useDragState(store, ({lifted}) => lifted?.id === tile.id);
  const isTarget = useDragState(store, ({target}) => target?.id === tile.id);
  const explains = useDragState(store, state => state.explainedId === tile.id);
  const takesFocus = useDragState(store, state => state.focusId === tile.id);
  const button = useRef<ComponentRef<typeof View>>(null);
  const label = useMemo(
    () => spokenLabel(format, tile, lock),
    [format, tile, lock],
  );
  const marks = useMemo(() => {
    const time = timeOf(tile);
    return (
      <TileMarks
        tile={tile}
        lock={lock}
        time={time && shortTime(format, today, time, isNarrow)}
      />
    );
  }, [format, today, isNarrow, tile, lock]);
  const refusal = (isTarget || explains) && lock;

  useEffect(() => {
    if (takesFocus) {
      store.set({focusId: null});
      button.current?.focus();
    }
  }, [takesFocus, store]);

  return (
    <Pressable
      ref={button}
      role="button"
      testID={`tile-${tile.id}`}
      aria-label={label}
      onPress={() => onPress(tile)}
      onLongPress={lock && (() => store.set({explainedId: tile.id}))}
      style={({pressed}) => [
        styles.tile,
        pressed && !isLifted && !refusal && styles.pressed,
      ]}
      {...keyboardProps(drag, tile)}
      {...(lock ? null : screenReaderProps(drag, tile, isLifted))}>
      <View style={styles.face}>
        <TilePicture tile={tile} />
        {isLifted && (
          <View style={styles.vacated}>
            <View style={styles.dashes} />
          </View>
        )}
        {!isPreview && !refusal && marks}
        {refusal ? (
          <LockReason lock={refusal} />
        ) : (
          isTarget && <View style={styles.outline} />
        )}
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  tile: {aspectRatio: 3 / 4},
  pressed: {opacity: 0.8},
  // A browser ends a drag when the element that was touched goes, and only the button outlives recycling.
  face: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    left: 1,
    pointerEvents: 'none',
    zIndex: -1,
  },
  vacated: {
    ...StyleSheet.absoluteFill,
    padding: space.xs,
    backgroundColor: colors.line,
  },
  dashes: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.faint,
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 4,
    borderColor: colors.action,
  },
});
