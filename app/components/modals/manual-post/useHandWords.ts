import {hasComeDue, HOUR_MS, MINUTE_MS, type Post} from '@ninefold/core';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../lib/store/hooks';
import {useNow, useTimeFormat} from '../../shared';

const HOURS_COUNTED = 12;

interface HandWords {
  workspaceName?: string;
  zoneName: string;
  nameOf(userId: string): string;
  /** today at 11:00 */
  when(instant: string): string;
  time(instant: string): string;
  /** Due today at 11:00 · 2 min ago */
  due?: string;
  /** The teammate who is on it. */
  rival?: string;
  /** When its snooze ends, while that is still to come. */
  snoozeEnd?: string;
}

/** People and times as the post's own workspace knows them, whichever one is in use. */
export function useHandWords(post: Post): HandWords {
  const {t} = useTranslation();
  const now = useNow();
  const {workspaceId, scheduledAt, claimedBy, snoozedUntil} = post;
  const myId = useAppSelector(({session}) => session.user?.id);
  const members = useAppSelector(
    ({directory}) => directory.members[workspaceId],
  );
  const workspace = useAppSelector(({directory}) =>
    directory.workspaces?.find(({id}) => id === workspaceId),
  );
  const format = useTimeFormat(workspace?.timezone);

  const nameOf = (id: string): string =>
    id === myId
      ? t('manual.you')
      : (members?.find(({userId}) => userId === id)?.displayName ??
        t('manual.someone'));

  const when = (instant: string): string =>
    format.wall(instant).day === format.today()
      ? t('manual.when.today', {time: format.time(instant)})
      : format.dayAndTime(instant);

  function ago(ms: number): string[] {
    if (ms < -MINUTE_MS || ms > HOURS_COUNTED * HOUR_MS) {
      return [];
    }
    if (ms < MINUTE_MS) {
      return [t('manual.when.justNow')];
    }
    return ms < HOUR_MS
      ? [t('manual.when.minutesAgo', {count: Math.floor(ms / MINUTE_MS)})]
      : [t('manual.when.hoursAgo', {count: Math.floor(ms / HOUR_MS)})];
  }

  return {
    workspaceName: workspace?.name,
    zoneName: format.zoneName,
    nameOf,
    when,
    time: format.time,
    due: scheduledAt
      ? [
          t('manual.when.due', {when: when(scheduledAt)}),
          ...ago(now - Date.parse(scheduledAt)),
        ].join(' · ')
      : undefined,
    rival: claimedBy && claimedBy !== myId ? nameOf(claimedBy) : undefined,
    snoozeEnd:
      snoozedUntil && !hasComeDue(snoozedUntil, now)
        ? format.time(snoozedUntil)
        : undefined,
  };
}
