import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  colors,
  radius,
  space,
  touchSize,
  tightTextScale,
} from '../../styles/theme';
import type {TabParams} from '../../types/navigation';
import {CountBadge, Icon, Text, Touchable, useLayout} from '../ui';
import {tabIcons} from './tabIcons';

interface TabButtonProps {
  name: keyof TabParams;
  selected: boolean;
  /** How many posts wait for this person. */
  count: number;
  onPress: () => void;
}

export function TabButton({
  name,
  selected,
  count,
  onPress,
}: TabButtonProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const tab = t(`common.tabs.${name}`);
  const selectedInk = wide ? 'selected' : 'action';
  const ink = selected ? selectedInk : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('common.tabWithCount', {tab, count}) : tab}
      onPress={onPress}
      style={
        wide ? [styles.row, selected && styles.selectedRow] : styles.column
      }>
      <Icon icon={tabIcons[name]} size={wide ? 20 : 24} color={ink} />
      <Text
        variant={wide ? 'body' : 'tiny'}
        strong={selected}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={tightTextScale}>
        {tab}
      </Text>
      {count > 0 && (
        <CountBadge
          count={count}
          urgent
          style={wide ? styles.rowCount : styles.columnCount}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  selectedRow: {backgroundColor: colors.selectedGround},
  rowCount: {marginLeft: 'auto'},
  column: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  columnCount: {position: 'absolute', top: space.xs, left: '54%'},
});
