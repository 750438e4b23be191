import { spacing } from '@punnet/brand/tokens';
import times from 'lodash/times';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../libs/theme';
import { RecyclingList } from './RecyclingList';
import { SkeletonGroup, TileSkeleton } from './Skeleton';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';

const CELL_PADDING = spacing.md / 2;

interface TileGridProps<Item> {
  items: readonly Item[];
  renderTile: (item: Item) => ReactNode;
  emptyState: ReactElement;
  onRefresh?: RefreshHandler;
}

/** A recycled two-column grid, or one column with large text. */
export function TileGrid<Item extends { id: string }>({
  items,
  renderTile,
  emptyState,
  onRefresh,
}: TileGridProps<Item>): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <RecyclingList
      data={items}
      numColumns={isLargeText ? 1 : 2}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

export function TileGridSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.content, styles.skeleton]}>
      {times(6, index => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <TileSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  content: { paddingHorizontal: spacing.gutter - CELL_PADDING, paddingTop: spacing.xs },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.gutter },
  skeleton: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  skeletonCell: { width: isLargeText ? '100%' : '50%' },
}));
