import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function ConnectModal(): ReactElement {
  return <LoadingState />;
}
