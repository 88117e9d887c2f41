import {faDownload} from '@fortawesome/free-solid-svg-icons/faDownload';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {networkLimits} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SavedSlide} from '../../../../lib/platform/handOff';
import {loadSlides} from '../../../../lib/services/reminders/loadDuties';
import {useAction} from '../../../../lib/services/useAction';
import {useRuntime} from '../../../../lib/services/useRuntime';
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
  onProgress,
  onBegin,
}: StepProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'manual.steps.save'});
  const runtime = useRuntime();
  const {handOff, openSettings, name: system} = runtime.platform;
  const confirm = useConfirm();
  const [isDenied, setDenied] = useState(false);
  const count = post.mediaIds.length;

  const save = useAction(async (alreadySaved: SavedSlide[]) => {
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
  });

  async function onPress(): Promise<void> {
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
    if (save.isBusy || saved.length > 0) {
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
      isBusy={save.isBusy}
      problem={save.error && t('failed')}
      onPress={onPress}>
      {save.isBusy && count > 1 && (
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
