import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '../libs/network';
import { useTheme } from '../libs/theme';
import { useToast } from './Toast';

/** Has the shape of a query's `refetch`, which reports failure in its result. */
export type RefreshHandler = () => Promise<{ error: unknown }>;

/** Pull to refresh, disabled while offline. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const toast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    // iOS ignores the `enabled` prop.
    if (!onRefresh || !isOnline) {
      return;
    }
    setIsRefreshing(true);
    const { error } = await onRefresh();
    setIsRefreshing(false);
    if (error) {
      toast.showError(error, () => void refresh());
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        enabled={isOnline}
        refreshing={isRefreshing}
        onRefresh={() => void refresh()}
        tintColor={colors.muted}
        colors={[colors.brand]}
      />
    )
  );
}
