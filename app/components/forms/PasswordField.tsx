import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_PASSWORD_LENGTH} from '@ninefold/core';
import {radius, touchSize, typography} from '../../styles/theme';
import {Field, Text, Touchable, type FieldProps} from '../ui';

interface PasswordFieldProps extends Partial<FieldProps> {
  /** States the rule, and has a password manager suggest one. */
  isNew?: boolean;
}

export function PasswordField({
  isNew,
  ...field
}: PasswordFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <View>
      <Field
        label={t('welcome.fields.password')}
        hint={
          isNew
            ? t('welcome.fields.passwordRule', {length: MIN_PASSWORD_LENGTH})
            : undefined
        }
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isShown}
        {...field}
      />
      {/* After the field, so that Tab goes from the address straight to the password. */}
      <Touchable onPress={() => setShown(!isShown)} style={styles.reveal}>
        <Text variant="label" color="action">
          {t(
            isShown
              ? 'welcome.fields.hidePassword'
              : 'welcome.fields.showPassword',
          )}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  reveal: {
    position: 'absolute',
    top: (typography.label.lineHeight - touchSize) / 2,
    right: 0,
    minHeight: touchSize,
    minWidth: touchSize,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
