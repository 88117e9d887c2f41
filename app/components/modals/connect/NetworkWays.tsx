import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {faAt} from '@fortawesome/free-solid-svg-icons/faAt';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {networkLimits, type NetworkSetUp} from '@ninefold/core';
import {networkIcons} from '../../shared';
import {Pill, Row, RowList, Section} from '../../ui';

export type TypedWay = 'handle' | 'token';

interface NetworkWaysProps {
  setUp: NetworkSetUp;
  onSignIn: () => void;
  onChoose: (way: TypedWay) => void;
}

export function NetworkWays({
  setUp: {network, signIn, pastedToken},
  onSignIn,
  onChoose,
}: NetworkWaysProps): ReactElement {
  const {t} = useTranslation();
  const {name, autoForPersonal} = networkLimits[network];
  const signInRow = {
    icon: networkIcons[network],
    title: t('accounts.ways.signIn', {network: name}),
  };
  return (
    <Section label={name}>
      <RowList>
        {signIn ? (
          <Row
            {...signInRow}
            subtitle={t(`accounts.ways.signInHint.${network}`)}
            onPress={onSignIn}
          />
        ) : (
          <Row
            {...signInRow}
            color="quiet"
            subtitle={t('accounts.ways.notSetUpHint', {network: name})}
            trailing={<Pill label={t('accounts.ways.notSetUp')} />}
          />
        )}
        {!autoForPersonal && (
          <Row
            icon={faAt}
            title={t('accounts.ways.handle')}
            subtitle={t('accounts.ways.handleHint')}
            onPress={() => onChoose('handle')}
          />
        )}
        {pastedToken && (
          <Row
            icon={faKey}
            title={t('accounts.ways.token')}
            subtitle={t('accounts.ways.tokenHint')}
            onPress={() => onChoose('token')}
          />
        )}
      </RowList>
    </Section>
  );
}
