import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function ConnectedModal(): ReactElement {
  return <LoadingState />;
}
