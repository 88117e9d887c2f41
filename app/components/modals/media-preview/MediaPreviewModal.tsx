import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function MediaPreviewModal(): ReactElement {
  return <LoadingState />;
}
