import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function EditorModal(): ReactElement {
  return <LoadingState />;
}
