import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tones, type Tone} from '../../styles/theme';
import {Button, type Action} from './Button';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: IconDefinition;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const {ink, ground} = tones[tone];
  return (
    <View style={styles.area}>
      <View style={styles.column}>
        <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
          <Icon icon={icon} size={26} color={ink} />
        </View>
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2} centered>
            {title}
          </Text>
          {message ? (
            <Text color="quiet" centered>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
        {action && <Button {...action} style={styles.action} />}
        {secondaryAction && (
          <Button {...secondaryAction} variant="link" style={styles.action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  column: {width: '100%', maxWidth: 360, gap: space.md},
  badge: {
    width: 56,
    height: 56,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.dialog,
  },
  words: {gap: space.xs, marginBottom: space.xs},
  action: {alignSelf: 'center', minWidth: 160},
});
