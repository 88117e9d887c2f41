import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faEarthEurope} from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import {faRightLeft} from '@fortawesome/free-solid-svg-icons/faRightLeft';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {zoneLabel} from '../../../lib/helpers/timezones';
import {selectIsOwner} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {useTimeFormat} from '../../shared';
import {Row, RowList, Section} from '../../ui';
import {DialogRow} from './DialogRow';
import {PostingTimeDialog} from './dialogs/PostingTimeDialog';
import {TimezoneDialog} from './dialogs/TimezoneDialog';
import {WorkspaceNameDialog} from './dialogs/WorkspaceNameDialog';

export function WorkspaceSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const {name, timezone, defaultPostingTime} = useWorkspace();
  const readOnly = !useAppSelector(selectIsOwner);
  return (
    <Section
      label={t('settings.workspace.title')}
      hint={readOnly ? t('settings.workspace.ownerEdits') : undefined}>
      <RowList>
        <DialogRow
          icon={faStore}
          title={t('welcome.fields.workspaceName')}
          subtitle={name}
          opens={WorkspaceNameDialog}
          readOnly={readOnly}
        />
        <DialogRow
          icon={faEarthEurope}
          title={t('settings.timezone.title')}
          subtitle={zoneLabel(timezone)}
          opens={TimezoneDialog}
          readOnly={readOnly}
        />
        <DialogRow
          icon={faClock}
          title={t('settings.workspace.postingTime')}
          subtitle={format.clock(defaultPostingTime)}
          opens={PostingTimeDialog}
          readOnly={readOnly}
        />
        <Row
          icon={faRightLeft}
          title={t('settings.workspace.switch')}
          onPress={() => navigation.navigate('WorkspacePicker')}
        />
      </RowList>
    </Section>
  );
}
