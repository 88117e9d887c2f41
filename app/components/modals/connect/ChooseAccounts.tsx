import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccountChoice} from '@ninefold/core';
import {useAction} from '../../../lib/services/useAction';
import {Button, InlineError, ModalFrame, RowList, Text, Toggle} from '../../ui';

interface ChooseAccountsProps {
  choices: AccountChoice[];
  onChoose: (externalIds: string[]) => Promise<unknown>;
  onClose: () => void;
}

export function ChooseAccounts({
  choices,
  onChoose,
  onClose,
}: ChooseAccountsProps): ReactElement {
  const {t} = useTranslation();
  const [leftOut, setLeftOut] = useState<Record<string, boolean>>({});
  const chosenIds = choices
    .map(({externalId}) => externalId)
    .filter(id => !leftOut[id]);
  const connect = useAction(() => onChoose(chosenIds));

  return (
    <ModalFrame
      title={t('accounts.choose.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('accounts.choose.submit', {count: chosenIds.length})}
          disabled={chosenIds.length === 0}
          busy={connect.isBusy}
          onPress={connect.run}
        />
      }>
      <Text color="quiet">{t('accounts.choose.explainer')}</Text>
      {connect.error && <InlineError message={connect.error.message} />}
      <RowList>
        {choices.map(({externalId, handle}) => (
          <Toggle
            key={externalId}
            label={`@${handle}`}
            value={!leftOut[externalId]}
            onChange={isChosen =>
              setLeftOut({...leftOut, [externalId]: !isChosen})
            }
          />
        ))}
      </RowList>
    </ModalFrame>
  );
}
