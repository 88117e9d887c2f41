import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectAccounts, selectIsOwner} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {mediaReceived, selectMediaById} from '../../../lib/store/media';
import {colors, radius, space, tones} from '../../../styles/theme';
import {Icon, Row, Text, useLayout} from '../../ui';
import {usePlan} from './plan';

function useHasMedia(): boolean {
  const {request, store} = useRuntime();
  const workspaceId = useWorkspace().id;
  useLoad(
    useCallback(async () => {
      const {items} = await request('listMedia', {workspaceId, limit: 1});
      store.dispatch(mediaReceived(items));
    }, [request, store, workspaceId]),
  );
  return useAppSelector(state =>
    Object.values(selectMediaById(state)).some(
      item => item.workspaceId === workspaceId,
    ),
  );
}

export function FirstSteps(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {wide} = useLayout();
  const {create} = usePlan();
  const hasAccount = useAppSelector(selectAccounts).length > 0;
  const isOwner = useAppSelector(selectIsOwner);
  const hasMedia = useHasMedia();
  const steps = [
    {
      step: t('calendar.empty.connect'),
      done: hasAccount,
      onPress: () =>
        isOwner && !hasAccount
          ? navigation.navigate('Connect')
          : navigation.navigate('Tabs', {screen: 'Accounts'}),
    },
    {
      step: t('calendar.empty.upload'),
      done: hasMedia,
      onPress: () => navigation.navigate('Tabs', {screen: 'Library'}),
    },
    {step: t('calendar.empty.write'), done: false, onPress: () => create()},
  ];
  const next = steps.findIndex(({done}) => !done);

  return (
    <View style={wide && styles.across}>
      {steps.map(({step, done, onPress}, index) => {
        const toDo = index === next ? 'action' : 'neutral';
        const {ink, ground} = tones[done ? 'success' : toDo];
        return (
          <View key={step} style={wide && styles.column}>
            <Row
              title={step}
              aria-label={done ? t('calendar.empty.stepDone', {step}) : step}
              color={done ? 'quiet' : 'text'}
              onPress={onPress}
              leading={
                <View
                  style={[styles.number, {backgroundColor: colors[ground]}]}>
                  {done ? (
                    <Icon icon={faCheck} size={13} color={ink} />
                  ) : (
                    <Text variant="label" color={ink}>
                      {index + 1}
                    </Text>
                  )}
                </View>
              }
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  across: {flexDirection: 'row', gap: space.xl},
  column: {flex: 1},
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
