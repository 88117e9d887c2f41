import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectHasNetwork, selectIsOnline} from '../../lib/store/connection';
import {useAppSelector} from '../../lib/store/hooks';
import {Banner} from '../ui';

interface OfflineStripProps {
  /** What it means for this screen. */
  message?: string;
}

export function OfflineStrip({
  message,
}: OfflineStripProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasNetwork = useAppSelector(selectHasNetwork);
  return isOnline ? null : (
    <Banner
      flush
      tone="neutral"
      icon={faCloud}
      message={t(hasNetwork ? 'sync.noAnswer' : 'sync.noNetwork', {
        effect: message ?? t('common.offline'),
      })}
    />
  );
}
