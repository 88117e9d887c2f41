import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faPlay} from '@fortawesome/free-solid-svg-icons/faPlay';
import type {MoveLock} from '@ninefold/core';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isPlanned, type FeedTile} from '../../../../lib/services/feed/tiles';
import {i18n} from '../../../../locales';
import {colors, radius, space, tones} from '../../../../styles/theme';
import {statusLook, WaitingLabel} from '../../../shared';
import {Icon, Pill, Text} from '../../../ui';
import {isByHand} from './tileWords';

interface TileMarksProps {
  tile: FeedTile;
  lock: MoveLock | null;
  time: string | null;
}

/** A post that will simply go out, or has, needs no flag. */
function flagOf({
  tile,
  lock,
}: TileMarksProps): ComponentProps<typeof Pill> | null {
  if (lock === 'dueSoon') {
    return {label: i18n.t('feed.tile.dueSoon'), icon: faLock, tone: 'action'};
  }
  if (!isPlanned(tile) || tile.status === 'scheduled') {
    return null;
  }
  const look = statusLook(tile);
  return tile.status === 'draft' ? {...look, tone: 'overlay'} : look;
}

export function TileMarks(props: TileMarksProps): ReactElement {
  const {tile, lock, time} = props;
  const flag = flagOf(props);
  const {ink, ground} = tones[lock === 'published' ? 'neutral' : 'overlay'];
  const icons = [
    isByHand(tile) && faBell,
    tile.format === 'carousel' && faClone,
    tile.format === 'video' && faPlay,
    lock === 'published' && faLock,
  ].filter(icon => icon !== false);
  return (
    <View style={styles.marks}>
      {icons.length > 0 && (
        <View style={styles.icons}>
          {icons.map(icon => (
            <View key={icon.iconName} style={styles.icon}>
              <Icon icon={icon} size={10} color="inverse" />
            </View>
          ))}
        </View>
      )}
      {isPlanned(tile) && tile.waiting && (
        <View style={styles.waiting}>
          <WaitingLabel post={tile} />
        </View>
      )}
      {flag && <Pill {...flag} style={styles.pill} />}
      {time !== null && (
        <View style={[styles.time, {backgroundColor: colors[ground]}]}>
          <Text variant="tiny" color={ink} maxFontSizeMultiplier={1.5}>
            {time}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.xs,
    overflow: 'hidden',
  },
  icons: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'flex-end',
    alignItems: 'flex-start',
    gap: space.xs,
  },
  icon: {padding: 5, borderRadius: radius.round, backgroundColor: colors.scrim},
  waiting: {
    alignSelf: 'stretch',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.warningGround,
  },
  pill: {paddingHorizontal: 6},
  time: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
