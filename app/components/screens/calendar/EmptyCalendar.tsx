import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/theme';
import {Button, Card, Divider, Text, TightText} from '../../ui';
import {FirstSteps} from './FirstSteps';
import {usePlan} from './plan';

interface EmptyCalendarProps {
  /** The workspace has never had a post. */
  firstPost?: boolean;
}

export function EmptyCalendar({firstPost}: EmptyCalendarProps): ReactElement {
  const {t} = useTranslation();
  const {view, create} = usePlan();
  return (
    <Card list style={styles.card}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('calendar.empty.title')}
          </Text>
          <Text variant="small" color="quiet">
            {t(`calendar.empty.${firstPost ? 'firstPost' : view}`)}
          </Text>
        </View>
        <TightText>
          <Button
            variant="outline"
            label={t('calendar.empty.create')}
            onPress={create}
          />
        </TightText>
      </View>
      {firstPost && (
        <>
          <Divider />
          <FirstSteps />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginHorizontal: space.lg, marginVertical: space.md},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: {flex: 1},
});
