import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOnline} from '../../lib/store/connection';
import {useAppSelector} from '../../lib/store/hooks';
import {Banner} from '../ui';

interface OfflineStripProps {
  message?: string;
}

export function OfflineStrip({
  message,
}: OfflineStripProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      flush
      tone="neutral"
      icon={faCloud}
      message={message ?? t('common.offline')}
    />
  );
}
