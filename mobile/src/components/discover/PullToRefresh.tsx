import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { usePulledRefresh } from '@/hooks/useCatalog';
import { colors } from '@/theme';

/** A list's `refreshControl`. On Android the list passes it a style and its own content. */
export function PullToRefresh(props: ViewProps): ReactElement {
  return (
    <RefreshControl
      {...props}
      {...usePulledRefresh()}
      tintColor={colors.ink}
      colors={[colors.ink]}
    />
  );
}
