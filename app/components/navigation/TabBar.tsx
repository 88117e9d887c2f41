import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, touchSize} from '../../styles/theme';
import type {TabParams} from '../../types/navigation';
import {useWaitingCount} from '../modals/manual-post/useWaitingCount';
import {Button, Mark, Text, useLayout} from '../ui';
import {TabButton} from './TabButton';

/** The bottom bar on a phone, and the side bar on a wide screen. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const waitingCount = useWaitingCount();

  const tabs = (
    <View
      role="tablist"
      aria-label={t('common.sections')}
      style={wide ? styles.column : styles.row}>
      {state.routes.map(({key, name}, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParams}
          selected={index === state.index}
          count={name === 'Calendar' ? waitingCount : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
  if (!wide) {
    return (
      <View
        role="navigation"
        style={[styles.bottomBar, {paddingBottom: insets.bottom}]}>
        {tabs}
      </View>
    );
  }
  return (
    <View
      role="navigation"
      style={[
        styles.sideBar,
        {
          paddingTop: insets.top + space.md,
          paddingLeft: insets.left + space.md,
        },
      ]}>
      <View style={styles.brand}>
        <Mark />
        <Text variant="heading">{t('common.appName')}</Text>
      </View>
      <Button
        icon={faPlus}
        label={t('common.createPost')}
        onPress={() => navigation.navigate('Editor')}
      />
      {tabs}
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row'},
  sideBar: {
    gap: space.md,
    padding: space.md,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  brand: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
  },
  column: {minWidth: 176, gap: space.xs},
});
