import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import type {Question} from './context';
import {DialogCard} from './DialogCard';
import {Layer} from './Layer';

interface ConfirmDialogProps extends Question {
  onAnswer: (confirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Layer label={title} onClose={() => onAnswer(false)}>
      <DialogCard
        title={title}
        message={message}
        actions={
          <>
            <Button
              grow
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              grow
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </>
        }
      />
    </Layer>
  );
}
