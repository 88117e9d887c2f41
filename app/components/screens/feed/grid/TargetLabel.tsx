import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet} from 'react-native';
import {lockOf, type FeedTile} from '../../../../lib/services/feed/tiles';
import {space} from '../../../../styles/theme';
import {useTimeFormat} from '../../../shared';
import {Pill} from '../../../ui';
import {COLUMNS} from '../drag/geometry';
import {shortTime, timeOf} from './tileWords';

interface TargetLabelProps {
  target: FeedTile;
  /** The lifted tile's top left corner. */
  position: Animated.ValueXY;
  tileWidth: number;
}

/** Enough for the longest time, such as Wed 13 · 12:30 PM. */
const LABEL_WIDTH = 160;

/** The time that a drop would give. It slides along the lifted tile to stay inside the grid. */
export function TargetLabel({
  target,
  position,
  tileWidth,
}: TargetLabelProps): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const transform = useMemo(() => {
    const first = (LABEL_WIDTH - tileWidth) / 2;
    const last = Math.max(first, tileWidth * (COLUMNS - 1) - first);
    return [
      {
        translateX: position.x.interpolate({
          inputRange: [first - 1, first, last, last + 1],
          outputRange: [1, 0, 0, -1],
        }),
      },
      {
        translateY: position.y.interpolate({
          inputRange: [-1, 0, 1],
          outputRange: [1, 0, 0],
        }),
      },
    ];
  }, [position, tileWidth]);
  const time = timeOf(target);
  return (
    <Animated.View style={[styles.label, {transform}]}>
      {lockOf(target, Date.now()) ? (
        <Pill icon={faLock} tone="overlay" label={t('feed.tile.locked')} />
      ) : (
        <Pill
          icon={faArrowRight}
          tone="action"
          label={
            time ? shortTime(format, format.today(), time) : t('common.noDate')
          }
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // At the top, where the hand does not cover it.
  label: {
    position: 'absolute',
    top: space.sm,
    left: -space.lg,
    right: -space.lg,
    alignItems: 'center',
  },
});
