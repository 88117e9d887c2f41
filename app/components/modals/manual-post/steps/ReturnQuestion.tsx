import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../../lib/platform/context';
import {LinkDialog} from '../LinkDialog';

interface ReturnQuestionProps {
  handle: string;
  /** The network's app was opened, and nobody has said what came of it. */
  isAway: boolean;
  onAnswered: () => void;
  onPosted: (link: string | undefined) => void;
}

/** Asks whether it went out, once the person is back from the network's app. */
export function ReturnQuestion({
  handle,
  isAway,
  onAnswered,
  onPosted,
}: ReturnQuestionProps): ReactElement | null {
  const {t} = useTranslation();
  const {lifecycle} = usePlatform();
  const [isBack, setBack] = useState(isAway);
  useEffect(
    () => lifecycle.onForeground(() => setBack(isAway)),
    [lifecycle, isAway],
  );
  return isBack ? (
    <LinkDialog
      title={t('manual.link.askTitle')}
      message={t('manual.link.askMessage', {handle})}
      label={t('manual.link.optional')}
      confirmLabel={t('manual.markPosted')}
      cancelLabel={t('manual.link.notYet')}
      onConfirm={onPosted}
      onClose={() => {
        setBack(false);
        onAnswered();
      }}
    />
  ) : null;
}
