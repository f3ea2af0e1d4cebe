import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import type { LoadState } from '../../state/api/loadState';
import { useTheme } from '../../theme';
import { presentFailure } from '../feedback/toasts';

/** Returns the pull-to-refresh control for a scroll view. */
export function useRefreshControl(
  refresh?: LoadState['refresh'],
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    const failure = await refresh?.();
    setIsRefreshing(false);
    if (failure) {
      presentFailure('Couldn’t refresh.', failure);
    }
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
