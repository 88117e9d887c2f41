import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {TestResult} from '../../../../lib/services/reminders/reminders';
import {useAction} from '../../../../lib/services/useAction';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {selectIsApprover} from '../../../../lib/store/duties';
import {useAppSelector} from '../../../../lib/store/hooks';
import {
  pushToggled,
  selectAccess,
  selectIsPushOn,
} from '../../../../lib/store/reminders';
import {colors} from '../../../../styles/theme';
import {Card, Divider, Icon, Row, Section, Toggle} from '../../../ui';
import {AccessWarning} from './AccessWarning';

export function NotificationSettings(): ReactElement {
  const {t} = useTranslation();
  const {store, reminders} = useRuntime();
  const isOn = useAppSelector(selectIsPushOn);
  const isApprover = useAppSelector(selectIsApprover);
  const access = useAppSelector(selectAccess);
  const [result, setResult] = useState<TestResult | null>(null);

  const test = useAction(async () => {
    setResult(null);
    await reminders.askForAccess();
    setResult(await reminders.sendTest());
  });

  function toggle(wanted: boolean): void {
    setResult(null);
    store.dispatch(pushToggled(wanted));
    if (wanted) {
      void reminders.askForAccess();
    }
  }

  const isSeenOutside = access?.permission === 'granted';
  const report = result
    ? t(
        `manual.settings.result.${isSeenOutside || result === 'failed' ? result : 'inAppOnly'}`,
      )
    : undefined;
  return (
    <Section
      label={t('manual.settings.title')}
      hint={report}
      error={result === 'failed' ? report : test.error?.message}>
      {isOn && isApprover && <AccessWarning />}
      <Card list>
        <Toggle
          label={t('manual.settings.toggle')}
          hint={t(isOn ? 'manual.settings.hint' : 'manual.settings.offHint')}
          value={isOn}
          onChange={toggle}
        />
        {isOn && <Divider />}
        {isOn && (
          <Row
            title={t('manual.settings.test')}
            color="action"
            onPress={test.run}
            trailing={
              test.isBusy ? (
                <ActivityIndicator aria-hidden color={colors.action} />
              ) : (
                <Icon icon={faPaperPlane} color="action" />
              )
            }
          />
        )}
      </Card>
    </Section>
  );
}
