import type {MoveLock} from '@ninefold/core';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {formatDay, type TimeFormat} from '../../../../lib/helpers/timeFormat';
import {isPlanned, type FeedTile} from '../../../../lib/services/feed/tiles';
import {i18n} from '../../../../locales';
import {statusLook} from '../../../shared';

export const firstWords = (caption: string): string =>
  caption.trim().split(/\s+/, 12).join(' ');

export const timeOf = (tile: FeedTile): string | null =>
  isPlanned(tile) ? tile.scheduledAt : tile.publishedAt;

export const isByHand = (tile: FeedTile): boolean =>
  (isPlanned(tile) ? tile.publishMode : tile.source) === 'notify';

/** A time that fits on a tile: Today · 18:30, Wed 13 · 18:30 this month, 3 Feb · 18:30 this year. */
function writeShortTime(
  format: TimeFormat,
  today: string,
  instant: string,
  isNarrow = false,
): string {
  const {day, time} = format.wall(instant);
  const shares = (length: number): boolean =>
    day.slice(0, length) === today.slice(0, length);
  if (day < today && !shares('2027'.length)) {
    return formatDay(day, 'dated');
  }
  const clock = format.clock(time);
  // With AM or PM it is too long for one line of a narrow tile.
  const isStacked = isNarrow && clock !== time;
  return i18n.t(isStacked ? 'feed.tile.whenStacked' : 'feed.tile.when', {
    day:
      day === today
        ? i18n.t('common.time.today')
        : formatDay(day, shares('2027-01'.length) ? 'brief' : 'date'),
    // Large text breaks the line before the time, never before its AM or PM.
    time: clock.replace(' ', '\u00a0'),
  });
}

// Writing out a date is slow, and a move only hands the same times to other posts.
export const shortTime = weakMapMemoize(writeShortTime);
const fullTime = weakMapMemoize((format: TimeFormat, instant: string): string =>
  format.dayAndTime(instant),
);

/** All that a tile's picture and marks say, for a screen reader. */
export function spokenLabel(
  format: TimeFormat,
  tile: FeedTile,
  lock: MoveLock | null,
): string {
  const {t} = i18n;
  const time = timeOf(tile);
  return [
    time ? fullTime(format, time) : t('common.noDate'),
    isPlanned(tile) ? statusLook(tile).label : t('common.status.published'),
    t(`feed.tile.formats.${tile.format}`),
    isByHand(tile) && t('feed.tile.byHand'),
    lock === 'dueSoon' && t('feed.locks.dueSoon'),
    isPlanned(tile) && tile.waiting && t(`common.waiting.${tile.waiting}`),
    firstWords(tile.caption),
  ]
    .filter(Boolean)
    .join(', ');
}
