import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../../../styles/theme';
import {
  Icon,
  InlineError,
  Text,
  Touchable,
  type IconDefinition,
} from '../../../ui';

/** Where a step stands among the three. */
export interface StepPlace {
  position: number;
  isDone: boolean;
  isNext: boolean;
  disabled: boolean;
}

interface StepRowProps extends StepPlace {
  title: string;
  hint: string;
  icon: IconDefinition;
  isBusy?: boolean;
  problem: string | null;
  onPress: () => void;
  children?: ReactNode;
}

export function StepRow({
  position,
  isDone,
  isNext,
  disabled,
  title,
  hint,
  icon,
  isBusy,
  problem,
  onPress,
  children,
}: StepRowProps): ReactElement {
  const {t} = useTranslation();
  const spoken = [title, ...(isDone ? [t('manual.steps.done')] : []), hint];
  return (
    <View style={styles.step}>
      <Touchable
        aria-label={spoken.join('. ')}
        aria-busy={isBusy}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.row, isNext && styles.next]}>
        <View
          style={[
            styles.mark,
            isNext && styles.nextMark,
            isDone && styles.doneMark,
          ]}>
          {isDone ? (
            <Icon icon={faCheck} size={13} color="success" />
          ) : (
            <Text strong color={isNext ? 'inverse' : 'quiet'}>
              {position}
            </Text>
          )}
        </View>
        <View style={styles.words}>
          <Text strong color={disabled ? 'faint' : 'text'}>
            {title}
          </Text>
          <Text variant="small" color={disabled ? 'faint' : 'quiet'}>
            {hint}
          </Text>
        </View>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.action} />
        ) : (
          <Icon icon={icon} size={18} color={disabled ? 'outline' : 'action'} />
        )}
      </Touchable>
      {children}
      {problem ? <InlineError message={problem} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {gap: space.xs},
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  next: {borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}`},
  mark: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.well,
  },
  nextMark: {backgroundColor: colors.action},
  doneMark: {backgroundColor: colors.successGround},
  words: {flex: 1},
});
