import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, type ColorName} from '../../styles/theme';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  color?: ColorName;
  icon?: IconDefinition;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  color,
  icon,
  leading,
  trailing,
  onPress,
  ...rest
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} size={18} color={color ?? 'quiet'} />}
      {leading}
      <View style={styles.words}>
        <Text strong color={color} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View testID={rest.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...rest}>
      {content}
      {trailing === undefined && (
        <Icon icon={faChevronRight} size={13} color="quiet" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  words: {flex: 1},
});
