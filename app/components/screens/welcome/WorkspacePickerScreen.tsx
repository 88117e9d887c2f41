import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function WorkspacePickerScreen(): ReactElement {
  return <LoadingState />;
}
