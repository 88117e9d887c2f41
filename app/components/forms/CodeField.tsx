import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Field, type FieldProps} from '../ui';

export function CodeField(props: FieldProps): ReactElement {
  return (
    <Field
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      style={styles.code}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {fontWeight: '600', letterSpacing: 3},
});
