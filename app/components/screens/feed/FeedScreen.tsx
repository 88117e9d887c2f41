import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function FeedScreen(): ReactElement {
  return <LoadingState />;
}
