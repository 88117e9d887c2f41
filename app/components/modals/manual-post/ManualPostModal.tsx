import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function ManualPostModal(): ReactElement {
  return <LoadingState />;
}
