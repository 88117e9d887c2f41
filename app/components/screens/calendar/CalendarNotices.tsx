import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Loading} from '../../../lib/services/useLoad';
import {selectHasNetwork} from '../../../lib/store/connection';
import {useAppSelector} from '../../../lib/store/hooks';
import {WaitingStrip} from '../../modals/manual-post/WaitingStrip';
import {OfflineStrip, SyncNotices} from '../../shared';
import {Banner} from '../../ui';

type CalendarNoticesProps = Pick<Loading, 'error' | 'reload'>;

export function CalendarNotices({
  error,
  reload,
}: CalendarNoticesProps): ReactElement {
  const {t} = useTranslation();
  const hasNetwork = useAppSelector(selectHasNetwork);
  return (
    <>
      <WaitingStrip />
      {error && hasNetwork ? (
        <Banner
          flush
          tone="danger"
          icon={faTriangleExclamation}
          message={error.message}
          action={{label: t('common.retry'), onPress: reload}}
        />
      ) : (
        <OfflineStrip />
      )}
      <SyncNotices />
    </>
  );
}
