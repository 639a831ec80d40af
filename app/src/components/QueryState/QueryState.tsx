import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../global/theme';
import { useConnectivity } from '../../services/network/useConnectivity';
import { ErrorState } from '../ErrorState/ErrorState';
import { SkeletonList } from '../Skeleton/SkeletonList';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Applied to the container of the skeleton and of the error, and not to `children`. */
  fallbackStyle?: StyleProp<ViewStyle>;
  children: (data: Data) => ReactNode;
}

/** Renders data whenever there is any, even stale; otherwise the offline, error or loading state. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  fallbackStyle,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();

  if (query.data !== undefined) return children(query.data);
  if (isOffline || query.isError) {
    return (
      <View style={fallbackStyle}>
        <ErrorState isOffline={isOffline} onRetry={() => query.refetch()} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, fallbackStyle]}
    >
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.lg } });
