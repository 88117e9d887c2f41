import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircle} from '@fortawesome/free-solid-svg-icons/faCircle';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Membership} from '@ninefold/core';
import {selectMembers, workspaceSaved} from '../../../../lib/store/directory';
import {
  useAppDispatch,
  useAppSelector,
  useWorkspace,
} from '../../../../lib/store/hooks';
import {FormDialog, useForm} from '../../../forms';
import {Icon, Row, useToast} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';

export function HandOverDialog({onClose}: SettingDialogProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const others = useAppSelector(selectMembers).filter(
    ({role}) => role !== 'owner',
  );
  const [heir, setHeir] = useState<Membership>();
  const form = useForm('handOverWorkspace', {
    fields: {},
    given: {workspaceId: useWorkspace().id, userId: heir?.userId},
    onDone(workspace) {
      onClose();
      dispatch(workspaceSaved(workspace));
      toast({
        message: t('settings.handOver.done', {name: heir?.displayName ?? ''}),
      });
    },
  });
  return (
    <FormDialog
      title={t('settings.handOver.title')}
      message={t(
        others.length > 0
          ? 'settings.handOver.message'
          : 'settings.handOver.alone',
      )}
      form={form}
      submitLabel={t('settings.handOver.confirm')}
      disabled={!heir}
      onClose={onClose}>
      <View role="radiogroup" aria-label={t('team.members')}>
        {others.map(member => {
          const isChosen = member.userId === heir?.userId;
          return (
            <Row
              key={member.userId}
              role="radio"
              aria-checked={isChosen}
              title={member.displayName}
              subtitle={member.email}
              leading={
                <Icon
                  size={22}
                  icon={isChosen ? faCircleCheck : faCircle}
                  color={isChosen ? 'action' : 'outline'}
                />
              }
              trailing={null}
              onPress={() => setHeir(member)}
            />
          );
        })}
      </View>
    </FormDialog>
  );
}
