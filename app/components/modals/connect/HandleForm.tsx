import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {handleInput, parseInput, type SocialAccount} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {useRuntime} from '../../../lib/services/useRuntime';
import {Button, Field, ModalFrame} from '../../ui';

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
  const {request} = useRuntime();
  const [typed, setTyped] = useState('');
  const add = useAction(async () => {
    const handle = parseInput(handleInput, typed);
    onSaved(
      await request('addAccount', {
        workspaceId,
        network: 'photo',
        kind: 'personal',
        handle,
      }),
    );
  });

  return (
    <ModalFrame
      title={t('accounts.ways.handle')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('accounts.handle.submit')}
          busy={add.isBusy}
          onPress={add.run}
        />
      }>
      <Field
        label={t('accounts.handle.label')}
        placeholder={t('accounts.handle.placeholder')}
        hint={t('accounts.handle.hint')}
        error={add.error?.message}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => add.run()}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </ModalFrame>
  );
}
