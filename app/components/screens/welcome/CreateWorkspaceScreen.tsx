import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function CreateWorkspaceScreen(): ReactElement {
  return <LoadingState />;
}
