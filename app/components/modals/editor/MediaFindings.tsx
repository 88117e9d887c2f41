import {faCropSimple} from '@fortawesome/free-solid-svg-icons/faCropSimple';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, InlineError} from '../../ui';
import type {Finding} from './review';

interface MediaFindingsProps {
  findings: Finding[];
  onCrop: (slide?: number) => void;
  onPostByHand: () => void;
}

export function MediaFindings({
  findings,
  onCrop,
  onPostByHand,
}: MediaFindingsProps): ReactElement[] {
  const {t} = useTranslation();
  // One offer is enough: the other slides are outlined, and one crop can cover them all.
  const cropOffer = findings.find(({remedy}) => remedy === 'crop');
  return findings
    .filter(finding => finding.remedy !== 'crop' || finding === cropOffer)
    .map(({message, remedy, slide, stops}) => {
      const isAdvice = stops.length === 0;
      if (remedy === 'byHand') {
        return (
          <Banner
            key={message}
            tone="warning"
            icon={faTriangleExclamation}
            message={message}
            action={{label: t('editor.mode.byHand'), onPress: onPostByHand}}
          />
        );
      }
      if (!remedy && !isAdvice) {
        return <InlineError key={message} message={message} />;
      }
      return (
        <Banner
          key={message}
          tone={isAdvice ? 'info' : 'warning'}
          icon={faCropSimple}
          message={message}
          action={
            remedy && {
              label: t('editor.media.crop'),
              onPress: () => onCrop(slide),
            }
          }
        />
      );
    });
}
