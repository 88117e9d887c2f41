import {draftLimits, publishModeFor} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectMembers} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {space} from '../../../styles/theme';
import type {PostEdits} from '../../../types/postForm';
import {NetworkIcon, StatusPill} from '../../shared';
import {Card, Divider, Field, Text, Toggle} from '../../ui';
import type {Target} from './review';

interface PublishModesProps {
  targets: Target[];
  byHand: boolean;
  note: string;
  onChange: (values: PostEdits) => void;
}

export function PublishModes({
  targets,
  byHand,
  note,
  onChange,
}: PublishModesProps): ReactElement | null {
  const {t} = useTranslation();
  if (targets.length === 0) {
    return null;
  }
  return (
    <>
      <Card list>
        <View style={styles.modes}>
          {targets.map(target => (
            <ModeRow key={target.account.id} {...target} byHand={byHand} />
          ))}
        </View>
        <Divider />
        <Toggle
          label={t('editor.mode.byHand')}
          hint={t('editor.mode.byHandHint')}
          value={byHand}
          onChange={value => onChange({byHand: value})}
        />
      </Card>
      {targets.some(({publishMode}) => publishMode === 'notify') && (
        <Field
          multiline
          label={t('editor.mode.note')}
          placeholder={t('editor.mode.notePlaceholder')}
          maxLength={draftLimits.noteLength}
          value={note}
          onChangeText={value => onChange({note: value})}
        />
      )}
    </>
  );
}

interface ModeRowProps extends Target {
  byHand: boolean;
}

function ModeRow({account, publishMode, byHand}: ModeRowProps): ReactElement {
  const {t} = useTranslation();
  const names = useAppSelector(selectMembers)
    .filter(({userId}) => account.approverIds.includes(userId))
    .map(({displayName}) => displayName);
  const isAuto = publishMode === 'auto';
  const hasTrouble = isAuto
    ? account.tokenStatus === 'expired'
    : names.length === 0;
  const awaitsReconnect =
    !isAuto &&
    account.tokenStatus === 'expired' &&
    publishModeFor({...account, tokenStatus: 'connected'}, byHand) === 'auto';
  const trouble = t(isAuto ? 'editor.mode.autoExpired' : 'editor.mode.nobody');
  const promise = isAuto
    ? t('editor.mode.auto')
    : t('editor.mode.notify', {count: names.length, names: names.join(', ')});

  return (
    <View style={styles.row}>
      <NetworkIcon network={account.network} size={20} color="text" />
      <View style={styles.words}>
        <Text strong numberOfLines={1}>
          @{account.handle}
        </Text>
        <Text variant="small" color={hasTrouble ? 'urgent' : 'quiet'}>
          {hasTrouble ? trouble : promise}
        </Text>
        {awaitsReconnect && (
          <Text variant="small" color="warning">
            {t('editor.mode.expired')}
          </Text>
        )}
      </View>
      <StatusPill post={{status: 'scheduled', publishMode}} />
    </View>
  );
}

const styles = StyleSheet.create({
  modes: {gap: space.md, paddingVertical: space.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
