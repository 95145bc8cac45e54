/** A refresh control that spins only for the user's own pull, not for background refetches. */

import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../../context/WorkspaceThemeContext';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

// On Android the scroll view passes itself as `children`, so the remaining props are forwarded.
export default function PullToRefresh({
  onRefresh,
  ...controlProps
}: PullToRefreshProps): ReactElement {
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={tones.accent.text}
      colors={[tones.accent.text]}
      progressBackgroundColor={colors.card}
      {...controlProps}
    />
  );
}
