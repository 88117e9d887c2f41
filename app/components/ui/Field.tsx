import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, radius, space, typography} from '../../styles/theme';
import {Section, type SectionProps} from './Section';

export interface FieldProps
  extends TextInputProps, Omit<SectionProps, 'children'> {
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  aside,
  hint,
  error,
  style,
  ...input
}: FieldProps): ReactElement {
  return (
    <Section label={label} aside={aside} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.faint}
        // iOS keeps the caret above the keyboard only in a field that grows in place of scrolling.
        scrollEnabled={false}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...input}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
  invalid: {borderColor: colors.urgent},
});
