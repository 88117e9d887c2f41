import type {MoveKind} from '@ninefold/core';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {moveKindChosen} from '../../../lib/store/feed';
import {useAppDispatch, useAppSelector} from '../../../lib/store/hooks';
import {space} from '../../../styles/theme';
import {Segmented} from '../../ui';
import {MoveStatus} from './MoveStatus';
import type {Planner} from './usePlanner';

const moveKinds: MoveKind[] = ['swap', 'insert'];

const MoveKindSwitch = memo(function SwapOrInsert(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const moveKind = useAppSelector(state => state.feed.moveKind);
  return (
    <Segmented
      label={t('feed.moveKind.label')}
      options={moveKinds.map(value => ({
        value,
        label: t(`feed.moveKind.${value}`),
      }))}
      value={moveKind}
      onChange={kind => dispatch(moveKindChosen(kind))}
    />
  );
});

interface MoveBarProps {
  planner: Planner;
}

export function MoveBar({planner}: MoveBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <MoveStatus planner={planner} />
      <MoveKindSwitch />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
