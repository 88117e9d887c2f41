import {faCircleExclamation} from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export interface SectionProps {
  label: string;
  /** Stands opposite the label: a counter, a timezone. */
  aside?: ReactNode;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** A labelled part of a form or a list, with its error beside it. */
export function Section({
  label,
  aside,
  hint,
  error,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="label">{label}</Text>
        {typeof aside === 'string' ? (
          <Text variant="small" color="quiet">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
      {error ? <InlineError message={error} /> : null}
      {hint && !error ? (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InlineErrorProps {
  message: string;
}

export function InlineError({message}: InlineErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.error}>
      <Icon icon={faCircleExclamation} size={17} color="urgent" />
      <Text variant="small" color="urgent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.sm},
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  error: {flexDirection: 'row', gap: 6},
  message: {flex: 1},
});
