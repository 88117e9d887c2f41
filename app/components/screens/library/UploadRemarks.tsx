import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../lib/store/hooks';
import {
  remarksDismissed,
  selectUploadRemarks,
} from '../../../lib/store/uploads';
import {Banner} from '../../ui';

const SHOWN_AT_ONCE = 3;

/** Names refused files with their causes. Dismissing brings up the next few. */
export function UploadRemarks(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const remarks = useAppSelector(selectUploadRemarks);
  const shown = remarks.slice(0, SHOWN_AT_ONCE);
  const lines = shown.map(({message}) => message);
  if (remarks.length > shown.length) {
    lines.push(
      t('library.upload.more', {count: remarks.length - shown.length}),
    );
  }
  return shown.length === 0 ? null : (
    <Banner
      flush
      tone={shown.some(({tone}) => tone === 'danger') ? 'danger' : 'warning'}
      icon={faTriangleExclamation}
      message={lines.join('\n\n')}
      onDismiss={() => dispatch(remarksDismissed(shown.map(({id}) => id)))}
    />
  );
}
