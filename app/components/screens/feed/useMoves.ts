import {
  planMove,
  seenTimes,
  undoOf,
  unscheduledBy,
  type Move,
  type MoveKind,
  type Step,
} from '@ninefold/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {asApiError} from '../../../lib/api/failures';
import {sendMove} from '../../../lib/services/feed/writes';
import {useRuntime} from '../../../lib/services/useRuntime';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {useTimeFormat} from '../../shared';
import {useConfirm, useToast} from '../../ui';

export interface Moves {
  drop(movedId: string, targetId: string): Promise<void>;
  /** A draft that was moved into a scheduled post's slot, so that nothing goes out then. */
  gap: ShownPost | undefined;
  dismissGap(): void;
}

function gapsLeftBy(steps: Step[]): Step[] {
  const scheduled = new Set(
    steps.flatMap(({post}) =>
      post.status === 'scheduled' ? post.gridOrder : [],
    ),
  );
  return steps.filter(
    ({to}) => to.status === 'draft' && scheduled.has(to.gridOrder),
  );
}

/** `posts` are the ones on screen, since a move means what the person saw. */
export function useMoves(
  posts: ShownPost[],
  kind: MoveKind,
  onRefused: () => void,
): Moves {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {dayAndTime} = useTimeFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [gaps, setGaps] = useState<Step[]>([]);

  function refuse(error: unknown): void {
    toast({message: t('feed.notMoved', {reason: asApiError(error).message})});
    onRefused();
  }

  async function send(move: Move): Promise<void> {
    const outcome = await sendMove(runtime, move);
    if (outcome.state === 'refused') {
      refuse(outcome.error);
    }
  }

  const mayUnschedule = ({post, to}: Step): Promise<boolean> =>
    confirm({
      title: t('feed.unschedule.title'),
      message: t(`feed.unschedule.${to.scheduledAt ? 'tooSoon' : 'undated'}`, {
        time: post.scheduledAt ? dayAndTime(post.scheduledAt) : '',
      }),
      confirmLabel: t('feed.unschedule.confirm'),
    });

  async function drop(move: Move): Promise<void> {
    const steps = planMove(posts, move, Date.now());
    const unschedule = unscheduledBy(steps);
    const loser = steps.find(({post}) => unschedule.includes(post.id));
    if (loser && !(await mayUnschedule(loser))) {
      return;
    }
    const time = steps[0]?.to.scheduledAt;
    toast({
      message: time
        ? t('feed.moved', {time: dayAndTime(time)})
        : t('feed.movedUndated'),
      action: {
        label: t('common.undo'),
        onPress() {
          toast({message: t('feed.undone')});
          void send(undoOf(move, steps));
        },
      },
    });
    setGaps(earlier => [...gapsLeftBy(steps), ...earlier]);
    void send({
      ...move,
      unschedule,
      seen: seenTimes(steps.map(({post}) => post)),
    });
  }

  // By slot and not by post, as the gap stays when another draft is moved into it.
  const gap = posts.find(
    ({status, scheduledAt, gridOrder}) =>
      status === 'draft' &&
      gaps.some(
        ({to}) => to.gridOrder === gridOrder && to.scheduledAt === scheduledAt,
      ),
  );
  return {
    drop: (...postIds) => drop({kind, postIds}).catch(refuse),
    gap,
    dismissGap: () =>
      setGaps(gaps.filter(({to}) => to.gridOrder !== gap?.gridOrder)),
  };
}
