import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatDay} from '../../../lib/helpers/timeFormat';
import {colors, radius, space, touchSize} from '../../../styles/theme';
import {PostCard} from '../../shared';
import {Button, Text} from '../../ui';
import {usePlan} from './plan';
import {TimeSlots} from './TimeSlots';

/** The chosen day, under a phone's month or week. */
export function DayAgenda(): ReactElement {
  const {t} = useTranslation();
  const {view, chosenDay, now, hasLoaded, entriesOn, create} = usePlan();
  const entries = entriesOn(chosenDay);
  return (
    <View>
      <View style={styles.heading}>
        <Text
          variant="heading"
          role="heading"
          aria-level={2}
          style={styles.title}>
          {formatDay(chosenDay, 'long')}
        </Text>
        {chosenDay >= now.day && (
          <Button
            variant="link"
            icon={faPlus}
            label={t('calendar.addPost')}
            onPress={() => create(chosenDay)}
          />
        )}
      </View>
      {view === 'week' ? (
        <View style={styles.slots}>
          <TimeSlots days={[chosenDay]} />
        </View>
      ) : (
        <View style={styles.list}>
          {entries.map(({post}) => (
            <PostCard key={post.id} post={post} />
          ))}
          {hasLoaded && entries.length === 0 && (
            <Text color="quiet">{t('calendar.nothingOnDay')}</Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: touchSize, flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  slots: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
  },
  list: {gap: space.sm},
});
