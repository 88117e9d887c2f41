import {useEffect, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {lockOf} from '../../../lib/services/feed/tiles';
import {useTimeFormat} from '../../shared';
import {Text, useLayout} from '../../ui';
import {isInHand, useDragState} from './drag/dragState';
import {timeOf} from './grid/tileWords';
import type {Planner} from './usePlanner';

/** What letting go now would do. */
function useDragWords({dragStore, tiles}: Planner): string | null {
  const {t} = useTranslation();
  const {dayAndTime} = useTimeFormat();
  const state = useDragState(dragStore, current => current);
  const tile =
    state.target ??
    (state.explainedId && tiles.find(({id}) => id === state.explainedId));
  if (!tile) {
    return isInHand(state)
      ? t(`feed.status.${state.phase === 'carried' ? 'carried' : 'lifted'}`)
      : null;
  }
  const lock = lockOf(tile, Date.now());
  const time = timeOf(tile);
  if (lock) {
    return t(`feed.locks.${lock}`);
  }
  return time
    ? t('feed.status.over', {time: dayAndTime(time)})
    : t('feed.status.overUndated');
}

interface MoveStatusProps {
  planner: Planner;
}

export function MoveStatus({planner}: MoveStatusProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const {zoneName} = useTimeFormat();
  const words = useDragWords(planner);
  const {planned} = planner;
  const count = useMemo(
    () =>
      planned.filter(({status}) => status === 'draft' || status === 'scheduled')
        .length,
    [planned],
  );

  const howToMove = wide ? 'drag' : 'hold';
  const tally = t(`feed.status.${count < 2 ? 'few' : howToMove}`, {
    count,
    zone: zoneName,
  });

  useEffect(() => {
    // iOS has no live regions.
    if (words && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(words);
    }
  }, [words]);

  return (
    <Text
      aria-live="polite"
      variant={words ? 'label' : 'small'}
      color={words ? 'selected' : 'quiet'}
      // Two lines fit beside the switch, so the grid never shifts under a finger.
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      style={styles.words}>
      {words ?? tally}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1},
});
