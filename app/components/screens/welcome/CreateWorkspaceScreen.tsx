import {faEarthEurope} from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deviceZone, zoneLabel} from '../../../lib/helpers/timezones';
import {SubmitButton, useForm} from '../../forms';
import {Card, Field, Row} from '../../ui';
import {TimezonePicker} from '../settings/TimezonePicker';
import {useEnterWorkspace} from './useEnterWorkspace';
import {WorkspaceFrame} from './WorkspaceFrame';

export function CreateWorkspaceScreen(): ReactElement {
  const {t} = useTranslation();
  const [timezone, setTimezone] = useState(() => deviceZone());
  const [isPicking, setPicking] = useState(false);
  const form = useForm('createWorkspace', {
    fields: {name: ''},
    given: {timezone},
    onDone: useEnterWorkspace(),
  });
  return (
    <WorkspaceFrame
      title={t('welcome.create.title')}
      message={t('welcome.create.message')}>
      <Field
        label={t('welcome.fields.workspaceName')}
        hint={t('welcome.create.nameHint')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <Card list>
        <Row
          icon={faEarthEurope}
          title={t('settings.timezone.title')}
          subtitle={zoneLabel(timezone)}
          onPress={() => setPicking(true)}
        />
      </Card>
      <SubmitButton form={form} label={t('welcome.create.title')} />
      {isPicking && (
        <TimezonePicker
          value={timezone}
          onChoose={chosen => {
            setTimezone(chosen);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </WorkspaceFrame>
  );
}
