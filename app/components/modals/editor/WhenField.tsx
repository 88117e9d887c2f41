import {addDays, type WallTime, type Workspace} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../lib/platform/context';
import {space} from '../../../styles/theme';
import {useTimeFormat} from '../../shared';
import {Button, Section} from '../../ui';
import {suggestedTime} from './form';
import {useNextFreeSlot} from './useNextFreeSlot';

interface WhenFieldProps {
  when: WallTime | null;
  workspace: Workspace;
  accountIds: string[];
  postId?: string;
  error?: string;
  onChange: (when: WallTime | null) => void;
}

export function WhenField({
  when,
  workspace,
  accountIds,
  postId,
  error,
  onChange,
}: WhenFieldProps): ReactElement {
  const {t} = useTranslation();
  const {DateInput, TimeInput} = usePlatform();
  const format = useTimeFormat();
  const freeSlot = useNextFreeSlot(workspace, accountIds, postId);
  const now = format.wall(Date.now());
  const nextDayWith = (time: string): string =>
    time >= now.time ? now.day : addDays(now.day, 1);

  return (
    <View>
      <Section
        label={t('editor.when.label')}
        aside={format.zoneName}
        error={error}>
        <View style={styles.inputs}>
          <DateInput
            label={t('editor.when.date')}
            value={when?.day ?? null}
            text={when ? format.day(when.day) : t('editor.when.date')}
            suggestion={now.day}
            invalid={Boolean(error)}
            onChange={day =>
              onChange(
                when
                  ? {day, time: when.time}
                  : suggestedTime(day, undefined, workspace, Date.now()),
              )
            }
            style={styles.date}
          />
          <TimeInput
            label={t('editor.when.time')}
            value={when?.time ?? null}
            text={when ? format.clock(when.time) : t('editor.when.time')}
            suggestion={workspace.defaultPostingTime}
            invalid={Boolean(error)}
            onChange={time =>
              onChange({day: when?.day ?? nextDayWith(time), time})
            }
            style={styles.time}
          />
        </View>
      </Section>
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('editor.when.nextFreeSlot')}
          busy={freeSlot.busy}
          onPress={async () => onChange(await freeSlot.find())}
        />
        {when && (
          <Button
            variant="link"
            label={t('editor.when.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  date: {flexGrow: 3, flexBasis: 160},
  time: {flexGrow: 2, flexBasis: 130},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.sm,
    marginBottom: -space.sm,
  },
});
