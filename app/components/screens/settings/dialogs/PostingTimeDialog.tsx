import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../../lib/platform/context';
import {useWorkspace} from '../../../../lib/store/hooks';
import {FormDialog} from '../../../forms';
import {useTimeFormat} from '../../../shared';
import {Section} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';
import {useWorkspaceForm} from './useWorkspaceForm';

export function PostingTimeDialog({onClose}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const {TimeInput} = usePlatform();
  const format = useTimeFormat();
  const [time, setTime] = useState(useWorkspace().defaultPostingTime);
  const form = useWorkspaceForm({}, {defaultPostingTime: time}, onClose);
  return (
    <FormDialog
      title={t('settings.workspace.postingTime')}
      message={t('settings.workspace.postingTimeUse')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}>
      <Section label={t('settings.workspace.time')} aside={format.zoneName}>
        <TimeInput
          label={t('settings.workspace.time')}
          value={time}
          suggestion={time}
          text={format.clock(time)}
          onChange={setTime}
        />
      </Section>
    </FormDialog>
  );
}
