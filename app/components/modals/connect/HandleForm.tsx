import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SocialAccount} from '@ninefold/core';
import {useForm} from '../../forms/useForm';
import {Button, Field, InlineError, ModalFrame} from '../../ui';

interface HandleFormProps {
  workspaceId: string;
  onSaved: (account: SocialAccount) => void;
  onClose: () => void;
}

export function HandleForm({
  workspaceId,
  onSaved,
  onClose,
}: HandleFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm('addAccount', {
    fields: {handle: ''},
    given: {workspaceId, network: 'photo', kind: 'personal'},
    onDone: onSaved,
  });

  return (
    <ModalFrame
      title={t('accounts.ways.handle')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('accounts.handle.submit')}
          busy={form.isBusy}
          onPress={form.run}
        />
      }>
      <Field
        label={t('accounts.handle.label')}
        placeholder={t('accounts.handle.placeholder')}
        hint={t('accounts.handle.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        {...form.field('handle')}
      />
      {form.error && <InlineError message={form.error.message} />}
    </ModalFrame>
  );
}
