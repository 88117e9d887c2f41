import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function SignUpScreen(): ReactElement {
  return <LoadingState />;
}
