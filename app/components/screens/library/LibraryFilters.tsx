import {MAX_LABEL_LENGTH, type MediaFilter} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SearchField} from '../../ui';

interface LibraryFiltersProps {
  filter: MediaFilter;
  onChange: (filter: MediaFilter) => void;
}

const choices = [
  ['type', 'photo'],
  ['type', 'video'],
  ['usage', 'unused'],
  ['usage', 'used'],
] as const;

export function LibraryFilters({
  filter,
  onChange,
}: LibraryFiltersProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SearchField
        label={t('library.search')}
        value={filter.search ?? ''}
        maxLength={MAX_LABEL_LENGTH}
        onChangeText={search => onChange({...filter, search})}
      />
      <ChipRow label={t('library.filters.label')}>
        <Chip
          multiple
          label={t('library.filters.all')}
          selected={!filter.type && !filter.usage}
          onPress={() => onChange({search: filter.search})}
        />
        {choices.map(([field, value]) => (
          <Chip
            key={value}
            multiple
            label={t(`library.filters.${value}`)}
            selected={filter[field] === value}
            onPress={() =>
              onChange({
                ...filter,
                [field]: filter[field] === value ? undefined : value,
              })
            }
          />
        ))}
      </ChipRow>
    </>
  );
}
