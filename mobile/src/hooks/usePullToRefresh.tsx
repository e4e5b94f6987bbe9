import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { colors } from '@spotlit/common/tokens';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

/** Returns a refreshControl whose spinner shows until the promise from onRefresh settles. */
export function usePullToRefresh(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A refetch is paused while offline, so its promise would not settle.
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.brand]}
      progressBackgroundColor={colors.overlay}
    />
  );
}
