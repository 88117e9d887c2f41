import {fromNow, MINUTE_MS, snoozeMinutes, type Post} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Row, RowList, Text, useToast} from '../../ui';
import type {Act} from './useHandActions';
import {useHandWords} from './useHandWords';

interface ToPostFooterProps {
  post: Post;
  act: Act;
  onSnoozed: () => void;
}

export function ToPostFooter({
  post,
  act,
  onSnoozed,
}: ToPostFooterProps): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const {time} = useHandWords(post);
  const [isChoosing, setChoosing] = useState(false);
  const timeIn = (minutes: number): string =>
    time(fromNow(minutes * MINUTE_MS));
  const closeChoice = (): void => setChoosing(false);

  async function snooze(minutes: number): Promise<void> {
    const message = t('manual.waiting.snoozed', {time: timeIn(minutes)});
    closeChoice();
    if (await act('snoozePost', {minutes})) {
      toast({message});
      onSnoozed();
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('manual.skip')}
        onPress={() => act('skipPost', {})}
      />
      <Button
        variant="secondary"
        label={t('manual.snooze.button')}
        onPress={() => setChoosing(true)}
      />
      <Button
        grow
        label={t('manual.markPosted')}
        onPress={() => act('markPosted', {})}
      />
      {isChoosing && (
        <Dialog
          title={t('manual.snooze.title')}
          message={t('manual.snooze.message')}
          onClose={closeChoice}
          actions={
            <Button
              grow
              variant="secondary"
              label={t('common.cancel')}
              onPress={closeChoice}
            />
          }>
          <RowList>
            {snoozeMinutes.map(minutes => (
              <Row
                key={minutes}
                title={t(`manual.snooze.for${minutes}`)}
                trailing={<Text color="quiet">{timeIn(minutes)}</Text>}
                onPress={() => snooze(minutes)}
              />
            ))}
          </RowList>
        </Dialog>
      )}
    </>
  );
}
