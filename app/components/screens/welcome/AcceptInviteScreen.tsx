import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function AcceptInviteScreen(): ReactElement {
  return <LoadingState />;
}
