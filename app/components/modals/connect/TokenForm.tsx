import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SocialAccount} from '@ninefold/core';
import {useForm, type Form} from '../../forms/useForm';
import {Button, Field, InlineError, ModalFrame} from '../../ui';

interface TokenFrameProps {
  form: Form<'accessToken'>;
  submitLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

function TokenFrame({
  form,
  submitLabel,
  onClose,
  children,
}: TokenFrameProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ModalFrame
      title={t('accounts.ways.token')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={submitLabel}
          busy={form.isBusy}
          onPress={form.run}
        />
      }>
      <Field
        label={t('accounts.token.label')}
        hint={t('accounts.token.hint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        {...form.field('accessToken')}
      />
      {children}
      {form.error && <InlineError message={form.error.message} />}
    </ModalFrame>
  );
}

interface TokenFormProps {
  workspaceId: string;
  onSaved: (account: SocialAccount) => void;
  onClose: () => void;
}

export function TokenForm({
  workspaceId,
  onSaved,
  onClose,
}: TokenFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm('addAccount', {
    fields: {accessToken: '', externalId: ''},
    given: {workspaceId, network: 'photo', kind: 'business'},
    onDone: onSaved,
  });
  return (
    <TokenFrame
      form={form}
      submitLabel={t('accounts.token.submit')}
      onClose={onClose}>
      <Field
        label={t('accounts.token.idLabel')}
        hint={t('accounts.token.idHint')}
        inputMode="numeric"
        {...form.field('externalId')}
      />
    </TokenFrame>
  );
}

interface ReplaceTokenFormProps extends Omit<TokenFormProps, 'workspaceId'> {
  accountId: string;
}

export function ReplaceTokenForm({
  accountId,
  onSaved,
  onClose,
}: ReplaceTokenFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm('replaceToken', {
    fields: {accessToken: ''},
    given: {accountId},
    onDone: onSaved,
  });
  return (
    <TokenFrame
      form={form}
      submitLabel={t('accounts.reconnect')}
      onClose={onClose}
    />
  );
}
