import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {differingFields, needsPerson, networkLimits} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {claimPost} from '../../../../lib/services/reminders/handWrites';
import {useAction} from '../../../../lib/services/useAction';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {selectPost} from '../../../../lib/store/shownPosts';
import {useConfirm} from '../../../ui';
import type {StepProps} from './stepProps';
import {StepRow} from './StepRow';

export function OpenStep({
  post,
  account: {network, handle},
  member: {userId},
  slides,
  place,
  progress: {saved = [], trip},
  isSaving,
  onProgress,
}: StepProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'manual.steps.open'});
  const runtime = useRuntime();
  const confirm = useConfirm();
  const [problem, setProblem] = useState<string | null>(null);
  const names = {handle, network: networkLimits[network].name};

  /** A reminder that the phone set itself can be stale, so the server has the last word. */
  async function isStillToPost(): Promise<boolean> {
    const answer = await claimPost(runtime, post.id);
    const goesOn =
      answer === 'unchecked'
        ? await confirm(t('unchecked', {returnObjects: true}))
        : answer === 'claimed';
    // A slow answer may have come while the warning was up.
    const fresh = selectPost(runtime.store.getState(), post.id);
    const isFree = (fresh?.claimedBy ?? userId) === userId;
    if (!goesOn || !fresh || !needsPerson(fresh) || !isFree) {
      return false;
    }
    const hasChanged = differingFields(post, fresh).length > 0;
    setProblem(hasChanged ? t('changed') : null);
    return !hasChanged;
  }

  const open = useAction(async () => {
    setProblem(null);
    if (!(await isStillToPost())) {
      return;
    }
    // Stored first: Android stops this app's timers as soon as the other one opens.
    onProgress({trip: 'away', seenDueAt: post.scheduledAt ?? undefined});
    await runtime.persist();
    const outcome = await runtime.platform.handOff
      .open({network, caption: post.caption, slides: slides ?? [], saved})
      .catch(() => 'failed' as const);
    if (outcome !== 'opened') {
      onProgress({trip});
      setProblem(t(outcome, names));
    }
  });

  function hint(): string {
    if (isSaving) {
      return t('afterSaving');
    }
    const withMedia = network === 'photo' ? 'photo' : 'shorttextWithMedia';
    const toDo = post.mediaIds.length > 0 ? withMedia : 'shorttext';
    return t(place.isDone ? 'done' : toDo, names);
  }

  return (
    <StepRow
      {...place}
      // Leaving would stop the saving, and the first slide is saved last.
      disabled={place.disabled || isSaving}
      icon={faArrowUpRightFromSquare}
      title={t('title')}
      hint={hint()}
      isBusy={open.isBusy}
      problem={problem}
      onPress={open.run}
    />
  );
}
