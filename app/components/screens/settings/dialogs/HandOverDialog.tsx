import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Membership} from '@ninefold/core';
import {selectMembers, workspaceSaved} from '../../../../lib/store/directory';
import {
  useAppDispatch,
  useAppSelector,
  useWorkspace,
} from '../../../../lib/store/hooks';
import {colors, radius} from '../../../../styles/theme';
import {FormDialog, useForm} from '../../../forms';
import {Icon, Row, useToast} from '../../../ui';
import type {SettingDialogProps} from './dialogProps';

const markSize = 22;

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
                isChosen ? (
                  <Icon size={markSize} icon={faCircleCheck} color="action" />
                ) : (
                  <View style={styles.ring} />
                )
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

const styles = StyleSheet.create({
  ring: {
    width: markSize,
    height: markSize,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.quiet,
  },
});
