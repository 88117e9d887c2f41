import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, space} from '../../../styles/theme';
import {FormScrollView} from '../FormScrollView';
import {Text} from '../Text';

export interface DialogCardProps {
  title: string;
  message?: string;
  /** The buttons, with the main one last. */
  actions: ReactNode;
  children?: ReactNode;
}

export function DialogCard({
  title,
  message,
  actions,
  children,
}: DialogCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
      <View
        style={[
          styles.card,
          {
            marginTop: insets.top + space.lg,
            marginBottom: insets.bottom + space.lg,
          },
        ]}>
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text color="quiet">{message}</Text> : null}
          {children}
        </FormScrollView>
        <View style={styles.actions}>{actions}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.backdrop,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  body: {gap: space.md, padding: 20, paddingBottom: space.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: 20,
    paddingTop: space.md,
  },
});
