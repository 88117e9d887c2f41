import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function LibraryScreen(): ReactElement {
  return <LoadingState />;
}
