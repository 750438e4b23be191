import { radii, spacing } from '@punnet/brand/tokens';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View, type ViewProps } from 'react-native';

import { createStyles } from '../libs/theme';
import { TILE_ASPECT_RATIO } from './PictureTile';
import { Column } from './Stack';

/** Wraps the blocks of one loading state, and announces it once. */
export function SkeletonGroup(props: ViewProps): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('common.loading')} {...props} />;
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width }: SkeletonBlockProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, { height, width }]} />;
}

export function TileSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View style={[styles.block, styles.picture]} />
      <SkeletonBlock height={14} width="80%" />
      <SkeletonBlock height={12} width="60%" />
      <SkeletonBlock height={20} width="40%" />
    </Column>
  );
}

interface ListSkeletonProps {
  rowHeight?: number;
  rowCount?: number;
}

export function ListSkeleton({ rowHeight = 72, rowCount = 6 }: ListSkeletonProps): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      {times(rowCount, index => (
        <SkeletonBlock key={index} height={rowHeight} />
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      <SkeletonBlock height={220} />
      <SkeletonBlock height={28} width="60%" />
      <SkeletonBlock height={16} />
      <SkeletonBlock height={16} width="80%" />
      <SkeletonBlock height={120} />
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: radii.tile, backgroundColor: colors.panel },
  picture: { aspectRatio: TILE_ASPECT_RATIO },
  list: { flexShrink: 1, gap: spacing.md, padding: spacing.gutter, overflow: 'hidden' },
}));
