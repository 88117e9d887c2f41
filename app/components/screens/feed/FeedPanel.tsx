import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function FeedPanel(): ReactElement {
  return <LoadingState />;
}
