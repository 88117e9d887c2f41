import {postLinkInput} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Field} from '../../ui';

interface LinkDialogProps {
  title: string;
  message?: string;
  label: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (link: string | undefined) => void;
  onClose: () => void;
}

export function LinkDialog({
  label,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  ...words
}: LinkDialogProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function confirm(): void {
    const parsed = postLinkInput.safeParse(text);
    setError(parsed.error?.issues[0]?.message);
    if (parsed.success) {
      onClose();
      onConfirm(parsed.data);
    }
  }

  return (
    <Dialog
      {...words}
      onClose={onClose}
      actions={
        <>
          <Button
            grow
            variant="secondary"
            label={cancelLabel}
            onPress={onClose}
          />
          <Button grow label={confirmLabel} onPress={confirm} />
        </>
      }>
      <Field
        label={label}
        placeholder={t('manual.link.placeholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={confirm}
      />
    </Dialog>
  );
}
