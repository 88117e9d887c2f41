import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {zoneLabel} from '../../../../lib/helpers/timezones';
import {useWorkspace} from '../../../../lib/store/hooks';
import {FormDialog} from '../../../forms';
import {TimezonePicker} from '../TimezonePicker';
import type {SettingDialogProps} from './dialogProps';
import {useWorkspaceForm} from './useWorkspaceForm';

const dialogDismissalMs = 150;

export function TimezoneDialog({onClose}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const current = useWorkspace().timezone;
  const [timezone, setTimezone] = useState<string>();
  const form = useWorkspaceForm({}, {timezone}, () => {
    // Told to close while its dialog is still up, iOS closes only the dialog.
    setTimezone(undefined);
    setTimeout(onClose, dialogDismissalMs);
  });
  return (
    <TimezonePicker value={current} onChoose={setTimezone} onClose={onClose}>
      {timezone ? (
        <FormDialog
          title={t('settings.timezone.change', {zone: zoneLabel(timezone)})}
          message={t('settings.timezone.changeEffect')}
          form={form}
          submitLabel={t('settings.timezone.confirm')}
          onClose={() => setTimezone(undefined)}
        />
      ) : null}
    </TimezonePicker>
  );
}
