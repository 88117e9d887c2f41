import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../ui';
import {movePeriod} from './period';
import {usePlan} from './plan';

export function PeriodControls(): ReactElement {
  const {t} = useTranslation();
  const {view, chosenDay, now, show} = usePlan();
  return (
    <View style={styles.row}>
      <Button
        variant="link"
        label={t('common.time.today')}
        onPress={() => show(now.day)}
      />
      <IconButton
        icon={faChevronLeft}
        label={t(`calendar.previous.${view}`)}
        onPress={() => show(movePeriod(chosenDay, view, -1))}
      />
      <IconButton
        icon={faChevronRight}
        label={t(`calendar.next.${view}`)}
        onPress={() => show(movePeriod(chosenDay, view, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});
