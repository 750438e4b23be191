import { Box, Typography } from '@mui/material';
import crateUrl from '@punnet/brand/drawings/crate-full.svg';
import cardUrl from '@punnet/brand/drawings/member-card.svg';
import receiptUrl from '@punnet/brand/drawings/receipt.svg';
import voucherUrl from '@punnet/brand/drawings/voucher.svg';
import { radii } from '@punnet/brand/tokens';
import { formatMoney, formatNumber } from '@punnet/domain/format';
import type { WeekFigures } from '@punnet/domain/office';
import type { ReactNode } from 'react';

import { useSession } from '../../api/session';

const TILES = [
  { figure: 'newMemberCount', label: 'New members', drawingUrl: cardUrl, tint: 'peach' },
  { figure: 'salesCents', label: 'Sales with a card', drawingUrl: crateUrl, tint: 'produce' },
  { figure: 'receiptCount', label: 'Receipts', drawingUrl: receiptUrl, tint: 'fish' },
  { figure: 'voucherCostCents', label: 'Voucher cost', drawingUrl: voucherUrl, tint: 'cheese' },
] as const;

interface FigureTilesProps {
  thisWeek: WeekFigures;
  lastWeek: WeekFigures;
}

export function FigureTiles({ thisWeek, lastWeek }: FigureTilesProps): ReactNode {
  const { currency } = useSession().chain;

  function formatFigure(week: WeekFigures, figure: keyof WeekFigures): string {
    return figure.endsWith('Cents')
      ? formatMoney(week[figure], currency)
      : formatNumber(week[figure]);
  }

  return (
    <Box sx={styles.grid}>
      {TILES.map(({ figure, label, drawingUrl, tint }) => (
        <Box
          key={figure}
          role="group"
          aria-label={label}
          sx={[styles.tile, { bgcolor: `tokens.${tint}` }]}
        >
          <img src={drawingUrl} alt="" height={64} />
          <Typography sx={{ fontWeight: 600 }}>{label}</Typography>
          <Typography variant="h1" component="p">
            {formatFigure(thisWeek, figure)}
          </Typography>
          <Typography variant="body2" color="textSecondary">
            {formatFigure(lastWeek, figure)} in all of last week
          </Typography>
        </Box>
      ))}
    </Box>
  );
}

const styles = {
  grid: { display: 'grid', gridTemplateColumns: 'repeat(auto-fit, minmax(220px, 1fr))', gap: 2 },
  tile: { p: 2.5, borderRadius: radii.banner },
} as const;
