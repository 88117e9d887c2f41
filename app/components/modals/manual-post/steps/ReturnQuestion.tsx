import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {useAppSelector} from '../../../../lib/store/hooks';
import {progressMade} from '../../../../lib/store/reminders';
import {LinkDialog} from '../LinkDialog';
import type {Scene} from '../scene';
import type {Act} from '../useHandActions';

interface ReturnQuestionProps {
  scene: Scene;
  act: Act;
}

/**
 * Asks whether it went out, once the person is back from the network's app.
 * Also if a teammate moved it meanwhile, or it would go out twice.
 */
export function ReturnQuestion({
  scene: {post, account},
  act,
}: ReturnQuestionProps): ReactElement | null {
  const {t} = useTranslation();
  const {store, platform} = useRuntime();
  const progress = useAppSelector(state => state.reminders.progress[post.id]);
  const isAway = progress?.trip === 'away';
  const [isBack, setBack] = useState(isAway);
  useEffect(
    () => platform.lifecycle.onForeground(() => setBack(isAway)),
    [platform, isAway],
  );
  return isBack && progress ? (
    <LinkDialog
      title={t('manual.link.askTitle')}
      message={t('manual.link.askMessage', {handle: account.handle})}
      label={t('manual.link.optional')}
      confirmLabel={t('manual.markPosted')}
      cancelLabel={t('manual.link.notYet')}
      onConfirm={link =>
        act('markPosted', {link, seenDueAt: progress.seenDueAt})
      }
      onClose={() => {
        setBack(false);
        store.dispatch(
          progressMade({...progress, trip: 'back', postId: post.id}),
        );
      }}
    />
  ) : null;
}
