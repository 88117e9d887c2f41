import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RunningAction} from '../../lib/services/useAction';
import {Button, Dialog, InlineError} from '../ui';

interface FormDialogProps {
  title: string;
  message?: string;
  form: RunningAction<[]>;
  submitLabel: string;
  destructive?: boolean;
  disabled?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** Stays open while the server is asked, so that a failure shows where it happened. */
export function FormDialog({
  form,
  submitLabel,
  destructive,
  disabled,
  children,
  ...dialog
}: FormDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            grow
            variant="secondary"
            label={t('common.cancel')}
            onPress={dialog.onClose}
          />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel}
            busy={form.isBusy}
            disabled={disabled}
            onPress={form.run}
          />
        </>
      }>
      {children}
      {form.error && <InlineError message={form.error.message} />}
    </Dialog>
  );
}
