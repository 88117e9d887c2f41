import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';
import type {IconDefinition} from './Icon';

interface PermissionExplainerProps {
  icon: IconDefinition;
  title: string;
  /** Why the app asks, and what to switch on. */
  message: string;
  /** Left out in a browser, which has no link to its settings. */
  onOpenSettings?: () => void;
  onDismiss?: () => void;
}

export function PermissionExplainer({
  onOpenSettings,
  onDismiss,
  ...words
}: PermissionExplainerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      {...words}
      tone="warning"
      action={
        onOpenSettings && {
          label: t('common.openSettings'),
          onPress: onOpenSettings,
        }
      }
      secondaryAction={
        onDismiss && {label: t('common.notNow'), onPress: onDismiss}
      }
    />
  );
}
