import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  secondaryAction?: Action;
}

export function ErrorState({
  title,
  onRetry,
  ...rest
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="danger"
      title={title ?? t('common.loadFailed')}
      action={{label: t('common.retry'), onPress: onRetry}}
      {...rest}
    />
  );
}
