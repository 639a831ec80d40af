import { getHostDate } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFormatters } from '../../global/i18n/useFormatters';
import { useConnectivity } from '../../services/network/useConnectivity';
import { Notice } from '../Notice/Notice';

interface OfflineNoticeProps {
  /** When the visible data was read from the server. Accepts `dataUpdatedAt` of a query. */
  syncedAt?: Date | number | null;
  onRetry?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the server is reachable. */
export function OfflineNotice({
  syncedAt,
  onRetry,
  style,
}: OfflineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { isOffline } = useConnectivity();
  if (!isOffline) return null;

  const instant = syncedAt ? new Date(syncedAt) : null;
  const message = instant
    ? t('offline.updatedAt', {
        date: formatDate(getHostDate(instant)),
        time: formatTime(instant),
      })
    : t('offline.savedData');
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('offline.title')}
      message={message}
      onPress={onRetry}
      actionIcon="refresh"
      style={style}
      testID="offline-notice"
    />
  );
}
