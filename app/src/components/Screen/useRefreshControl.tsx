import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../global/theme';

/** The indicator is visible until the result of `onRefresh` settles, and not for other refetches. */
export function useRefreshControl(
  onRefresh?: () => unknown,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    // The screen renders a failure from the state of its query.
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void handleRefresh()}
        colors={[colors.primary]}
        tintColor={colors.outline}
      />
    )
  );
}
