import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function ResetPasswordScreen(): ReactElement {
  return <LoadingState />;
}
