import type {ReactElement} from 'react';
import {LoadingState} from '../../ui';

export function SettingsScreen(): ReactElement {
  return <LoadingState />;
}
