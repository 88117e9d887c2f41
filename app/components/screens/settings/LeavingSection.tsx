import {faDoorOpen} from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {faUserXmark} from '@fortawesome/free-solid-svg-icons/faUserXmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectIsOwner} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {RowList, Section} from '../../ui';
import {DialogRow} from './DialogRow';
import {DeleteMeDialog} from './dialogs/DeleteMeDialog';
import {DeleteWorkspaceDialog} from './dialogs/DeleteWorkspaceDialog';
import {HandOverDialog} from './dialogs/HandOverDialog';
import {LeaveDialog} from './dialogs/LeaveDialog';

export function LeavingSection(): ReactElement {
  const {t} = useTranslation();
  const isOwner = useAppSelector(selectIsOwner);
  return (
    <Section label={t('settings.parting')}>
      <RowList>
        {isOwner && (
          <DialogRow
            icon={faKey}
            title={t('settings.handOver.title')}
            opens={HandOverDialog}
          />
        )}
        {isOwner && (
          <DialogRow
            icon={faTrashCan}
            color="urgent"
            title={t('settings.deleteWorkspace.title')}
            opens={DeleteWorkspaceDialog}
          />
        )}
        {!isOwner && (
          <DialogRow
            icon={faDoorOpen}
            color="urgent"
            title={t('settings.leave.title')}
            opens={LeaveDialog}
          />
        )}
        <DialogRow
          icon={faUserXmark}
          color="urgent"
          title={t('settings.deleteMe.title')}
          opens={DeleteMeDialog}
        />
      </RowList>
    </Section>
  );
}
