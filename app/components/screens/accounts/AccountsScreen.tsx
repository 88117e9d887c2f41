import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function AccountsScreen(): ReactElement {
  return <LoadingState />;
}
