import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../../lib/platform/context';
import {useAction} from '../../../../lib/services/useAction';
import type {StepProps} from './stepProps';
import {StepRow} from './StepRow';

export function CopyStep({
  post: {caption},
  place,
  progress,
  onProgress,
  onBegin,
}: StepProps): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'manual.steps.copy'});
  const {clipboard} = usePlatform();
  const copy = useAction(async () => {
    onBegin();
    await clipboard.copy(caption);
    onProgress({copiedCaption: caption});
  });

  const whenDone = caption === '' ? 'empty' : 'done';
  const untilDone = progress.copiedCaption ? 'changed' : 'hint';
  return (
    <StepRow
      {...place}
      icon={faCopy}
      title={t('title')}
      hint={t(place.isDone ? whenDone : untilDone)}
      problem={copy.error && t('failed')}
      onPress={copy.run}
    />
  );
}
