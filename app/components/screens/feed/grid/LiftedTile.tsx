import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {radius, shadows} from '../../../../styles/theme';
import type {Drag} from '../drag/createDrag';
import {useDragState} from '../drag/dragState';
import {COLUMNS} from '../drag/geometry';
import {glide} from '../drag/motion';
import {TargetLabel} from './TargetLabel';
import {TilePicture} from './TilePicture';

interface LiftedTileProps {
  drag: Drag;
}

/** Drawn above the list and not in it, so that neither scrolling nor recycling touches it. */
export function LiftedTile({drag}: LiftedTileProps): ReactElement | null {
  const {phase, lifted, target} = useDragState(drag.store, state => state);
  const [height] = useState(() => new Animated.Value(0));
  const transform = useMemo(
    () => [
      // Gives it a layer of its own in a browser, so that moving it repaints nothing.
      {perspective: 1000},
      ...drag.position.getTranslateTransform(),
      {scale: height.interpolate({inputRange: [0, 1], outputRange: [1, 1.05]})},
      {
        rotate: height.interpolate({
          inputRange: [0, 1],
          outputRange: ['0deg', '3deg'],
        }),
      },
    ],
    [drag, height],
  );

  useEffect(() => {
    if (phase === 'landing') {
      glide(height, 0);
      drag.land();
    } else if (phase !== 'idle') {
      glide(height, 1);
    }
  }, [phase, drag, height]);

  if (!lifted) {
    return null;
  }
  const width = (drag.surface().list?.getWindowSize().width ?? 0) / COLUMNS;
  return (
    <Animated.View
      aria-hidden
      testID="lifted-tile"
      style={[styles.tile, {width, transform}]}>
      <View style={styles.picture}>
        <TilePicture tile={lifted} />
      </View>
      {target && (
        <TargetLabel
          target={target}
          position={drag.position}
          tileWidth={width}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    top: 0,
    left: 0,
    aspectRatio: 3 / 4,
    borderRadius: radius.control,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  picture: {flex: 1, overflow: 'hidden', borderRadius: radius.control},
});
