import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radius, space, touchSize, typography} from '../../styles/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** Both the placeholder and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({label, ...input}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      <View style={styles.glass}>
        <Icon icon={faMagnifyingGlass} color="quiet" />
      </View>
      {input.value !== '' && (
        <IconButton
          icon={faXmark}
          color="quiet"
          label={t('common.clearSearch')}
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  input: {
    ...typography.input,
    minHeight: touchSize,
    paddingLeft: 36,
    paddingRight: touchSize,
    borderRadius: radius.control,
    backgroundColor: colors.well,
    color: colors.text,
  },
  glass: {position: 'absolute', left: space.md, pointerEvents: 'none'},
  clear: {position: 'absolute', right: 0},
});
