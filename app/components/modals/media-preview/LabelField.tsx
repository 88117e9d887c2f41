import {MAX_LABEL_LENGTH, type MediaItem} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/theme';
import {Button, Field} from '../../ui';
import {useLabel} from './useLabel';

interface LabelFieldProps {
  item: MediaItem;
}

export function LabelField({item}: LabelFieldProps): ReactElement {
  const {t} = useTranslation();
  const {text, setText, isChanged, saving} = useLabel(item);
  return (
    <View style={styles.column}>
      <Field
        label={t('library.preview.label')}
        placeholder={t('library.preview.labelHint')}
        value={text}
        maxLength={MAX_LABEL_LENGTH}
        enterKeyHint="done"
        error={saving.error?.message}
        onChangeText={setText}
        onSubmitEditing={() => saving.run()}
      />
      {isChanged && (
        <Button
          variant="outline"
          label={t('common.save')}
          busy={saving.isBusy}
          onPress={saving.run}
          style={styles.save}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: space.sm},
  save: {alignSelf: 'flex-end'},
});
