import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState/EmptyState';

interface ErrorStateProps {
  onRetry: () => unknown;
  isOffline?: boolean;
  title?: string;
  message?: string;
}

export function ErrorState({
  onRetry,
  isOffline = false,
  title,
  message,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? t(isOffline ? 'offline.title' : 'loadError.title')}
      message={message ?? t(isOffline ? 'offline.noData' : 'loadError.message')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
      testID="error-state"
    />
  );
}
