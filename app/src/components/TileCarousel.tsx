import { spacing } from '@punnet/brand/tokens';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { createStyles } from '../libs/theme';
import { SkeletonGroup, TileSkeleton } from './Skeleton';

const VISIBLE_TILE_COUNT = 3;

interface TileCarouselProps<Item> {
  items: readonly Item[];
  renderTile: (item: Item) => ReactNode;
}

/** A row of tiles that scrolls under the gutters of its parent. */
export function TileCarousel<Item extends { id: string }>({
  items,
  renderTile,
}: TileCarouselProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      initialNumToRender={VISIBLE_TILE_COUNT}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export function TileCarouselSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={[styles.list, styles.content, styles.skeleton]}>
      {times(VISIBLE_TILE_COUNT, index => (
        <View key={index} style={styles.cell}>
          <TileSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  // The next tile shows at the edge, down to a width of 320.
  cell: { width: isLargeText ? 220 : 132 },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
}));
