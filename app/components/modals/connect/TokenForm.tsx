import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SocialAccount} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {Button, Field, ModalFrame} from '../../ui';
import {fieldErrors} from './fieldErrors';

interface TokenFormProps {
  workspaceId: string;
  /** Set for a Reconnect, which needs only the token. */
  accountId?: string;
  onSaved: (account: SocialAccount) => void;
  onClose: () => void;
}

export function TokenForm({
  workspaceId,
  accountId,
  onSaved,
  onClose,
}: TokenFormProps): ReactElement {
  const {t} = useTranslation();
  const {request} = useRuntime();
  const [accessToken, setAccessToken] = useState('');
  const [externalId, setExternalId] = useState('');
  const save = useAction(async () =>
    onSaved(
      accountId
        ? await request('replaceToken', {accountId, accessToken})
        : await request('addAccount', {
            workspaceId,
            network: 'photo',
            kind: 'business',
            accessToken,
            externalId,
          }),
    ),
  );
  const errors = fieldErrors(save.error);
  const idError = accountId ? undefined : errors.externalId;
  const verbatim = {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    onSubmitEditing: () => save.run(),
  } as const;

  return (
    <ModalFrame
      title={t('accounts.ways.token')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t(accountId ? 'accounts.reconnect' : 'accounts.token.submit')}
          busy={save.isBusy}
          onPress={save.run}
        />
      }>
      <Field
        label={t('accounts.token.label')}
        hint={t('accounts.token.hint')}
        error={idError ? errors.accessToken : save.error?.message}
        value={accessToken}
        onChangeText={setAccessToken}
        autoFocus
        {...verbatim}
      />
      {!accountId && (
        <Field
          label={t('accounts.token.idLabel')}
          hint={t('accounts.token.idHint')}
          error={idError}
          value={externalId}
          onChangeText={setExternalId}
          inputMode="numeric"
          {...verbatim}
        />
      )}
    </ModalFrame>
  );
}
