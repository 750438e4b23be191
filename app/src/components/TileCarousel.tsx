import { spacing } from '@punnet/brand/tokens';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../libs/theme';
import { SkeletonGroup, TileSkeleton } from './Skeleton';

const VISIBLE_TILE_COUNT = 3;
const NARROW_WINDOW_WIDTH = 360;
const TILE_WIDTHS = { narrow: 132, regular: 146, largeText: 220 };

/** Leaves part of the next tile in view, which shows that the row scrolls. */
function useTileWidth(): number {
  const { isLargeText } = useTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  if (isLargeText) {
    return TILE_WIDTHS.largeText;
  }
  return isNarrow ? TILE_WIDTHS.narrow : TILE_WIDTHS.regular;
}

interface TileCarouselProps<Item> {
  items: readonly Item[];
  renderTile: (item: Item) => ReactNode;
}

/** A row of tiles that scrolls under the gutters of its parent. */
export function TileCarousel<Item extends { id: string }>({
  items,
  renderTile,
}: TileCarouselProps<Item>): ReactNode {
  const width = useTileWidth();
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <View style={{ width }}>{renderTile(item)}</View>}
      initialNumToRender={VISIBLE_TILE_COUNT}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export function TileCarouselSkeleton(): ReactNode {
  const width = useTileWidth();
  return (
    <SkeletonGroup style={[styles.list, styles.content, styles.skeleton]}>
      {times(VISIBLE_TILE_COUNT, index => (
        <View key={index} style={{ width }}>
          <TileSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
});
