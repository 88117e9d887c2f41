import {faEarthEurope} from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {fromNow, isTimezone} from '@ninefold/core';
import {createTimeFormat} from '../../../lib/helpers/timeFormat';
import {searchZones, type Zone} from '../../../lib/helpers/timezones';
import {usePlatform} from '../../../lib/platform/context';
import {colors, space} from '../../../styles/theme';
import {
  Divider,
  EmptyState,
  Icon,
  ModalFrame,
  Row,
  SearchField,
  Text,
} from '../../ui';

interface TimezonePickerProps {
  value: string;
  onChoose: (timezone: string) => void;
  onClose: () => void;
  /** A dialog to show over the list. */
  children?: ReactElement | null;
}

export function TimezonePicker({
  value,
  onChoose,
  onClose,
  children,
}: TimezonePickerProps): ReactElement {
  const {t} = useTranslation();
  const {clock} = usePlatform();
  const [query, setQuery] = useState('');
  const zones = useMemo(() => {
    const found = searchZones(query);
    return [
      ...found.filter(({id}) => id === value),
      ...found.filter(({id}) => id !== value),
    ];
  }, [query, value]);

  // An older phone may not know the newest zones, and could show no time in them.
  const drawZone = ({id, city, region}: Zone): ReactElement | null =>
    isTimezone(id) ? (
      <Row
        title={city}
        subtitle={region}
        color={id === value ? 'action' : undefined}
        trailing={
          <>
            {id === value && <Icon icon={faCheck} color="action" />}
            <Text color="quiet">
              {createTimeFormat(id, clock.uses24Hours()).time(fromNow())}
            </Text>
          </>
        }
        onPress={() => (id === value ? onClose() : onChoose(id))}
      />
    ) : null;

  return (
    <ModalFrame
      title={t('settings.timezone.title')}
      width={480}
      scroll={false}
      onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('settings.timezone.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={zones}
        renderItem={({item}) => drawZone(item)}
        initialNumToRender={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={faEarthEurope}
            title={t('settings.timezone.none')}
            message={t('settings.timezone.noneHint')}
          />
        }
        style={styles.list}
        contentContainerStyle={styles.rows}
      />
      {children}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.card,
  },
  list: {backgroundColor: colors.card},
  rows: {flexGrow: 1, paddingHorizontal: space.lg},
});
