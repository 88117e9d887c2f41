import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {networkLimits} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SavedSlide} from '../../../../lib/platform/handOff';
import {loadSlides} from '../../../../lib/services/reminders/loadDuties';
import {useAction} from '../../../../lib/services/useAction';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {savingBegan, savingEnded} from '../../../../lib/store/reminders';
import {
  ModalFrame,
  PermissionExplainer,
  ProgressBar,
  useConfirm,
} from '../../../ui';
import type {StepProps} from './stepProps';
import {StepRow} from './StepRow';

export function SaveStep({
  post,
  account,
  slides,
  place,
  progress: {saved = []},
  isSaving,
  onProgress,
  onBegin,
}: StepProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'manual.steps.save'});
  const runtime = useRuntime();
  const {handOff, openSettings, name: system} = runtime.platform;
  const confirm = useConfirm();
  const [isDenied, setDenied] = useState(false);
  const count = post.mediaIds.length;

  async function saveRest(alreadySaved: SavedSlide[]): Promise<void> {
    let soFar = alreadySaved;
    onBegin();
    onProgress({saved: soFar});
    const outcome = await handOff.save({
      slides: slides ?? (await loadSlides(runtime, post)),
      name: account.handle,
      alreadySaved,
      onSaved(slide) {
        soFar = [...soFar, slide];
        onProgress({saved: soFar});
      },
    });
    setDenied(outcome === 'denied');
  }

  const save = useAction((alreadySaved: SavedSlide[]) => {
    runtime.store.dispatch(savingBegan(post.id));
    return saveRest(alreadySaved).finally(() =>
      runtime.store.dispatch(savingEnded(post.id)),
    );
  });

  async function onPress(): Promise<void> {
    if (isSaving) {
      return;
    }
    if (!place.isDone) {
      await save.run(saved);
    } else if (await confirm(t('again', {returnObjects: true}))) {
      await save.run([]);
    }
  }

  function hint(): string {
    if (place.isDone) {
      return count === 0 ? t('empty') : t('done', {count});
    }
    if (isSaving || saved.length > 0) {
      return t('progress', {saved: saved.length, count});
    }
    return t(system === 'web' ? 'browserHint' : 'hint', {count});
  }

  const closeExplainer = (): void => setDenied(false);
  return (
    <StepRow
      {...place}
      icon={faDownload}
      title={t('title')}
      hint={hint()}
      isBusy={isSaving}
      problem={save.error && t('failed')}
      onPress={onPress}>
      {isSaving && count > 1 && (
        <ProgressBar label={t('title')} progress={saved.length / count} />
      )}
      {isDenied && (
        <ModalFrame title={t('title')} onClose={closeExplainer}>
          <PermissionExplainer
            icon={faImages}
            title={t('denied.title')}
            message={t('denied.message', {
              network: networkLimits[account.network].name,
            })}
            onOpenSettings={() => openSettings?.().finally(closeExplainer)}
            onDismiss={closeExplainer}
          />
        </ModalFrame>
      )}
    </StepRow>
  );
}
