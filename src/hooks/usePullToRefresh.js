import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../styles/tokens';

/** Returns a `refreshControl` element that spins until `refetchData()` settles. */
export function usePullToRefresh(refetchData) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetchData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentBright}
      colors={[colors.accentBright]}
      progressBackgroundColor={colors.controlBackground}
    />
  );
}
