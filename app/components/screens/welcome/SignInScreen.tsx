import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function SignInScreen(): ReactElement {
  return <LoadingState />;
}
