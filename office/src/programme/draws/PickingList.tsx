import CheckBoxOutlineBlank from '@mui/icons-material/CheckBoxOutlineBlank';
import { Box, Stack, Typography } from '@mui/material';
import { palettes, radii } from '@punnet/brand/tokens';
import { formatDate } from '@punnet/domain/format';
import type { PendingPrize } from '@punnet/domain/office';
import { DEPARTMENTS } from '@punnet/domain/products';
import sortBy from 'lodash/sortBy.js';
import type { ReactNode } from 'react';

import { useSession } from '../../api/session';

function ChecklistLine({ name, portion }: { name: string; portion: string }): ReactNode {
  return (
    <Stack component="li" direction="row" sx={styles.line}>
      <CheckBoxOutlineBlank fontSize="small" />
      <Box sx={{ flex: 1 }}>{name}</Box>
      <b>{portion}</b>
    </Stack>
  );
}

function PrizeChecklist({
  prize,
  basket,
  ticketCode,
  cardSuffix,
  collectBy,
}: PendingPrize): ReactNode {
  const items = sortBy(basket, item => DEPARTMENTS.indexOf(item.department));
  return (
    <Box sx={styles.prize}>
      <Typography variant="h3">{prize}</Typography>
      <Typography variant="body2">
        Ticket <b>{ticketCode}</b> · card ending <b>{cardSuffix}</b>
      </Typography>
      <Typography variant="body2" color="textSecondary">
        To collect by {formatDate(collectBy, 'weekdayDayMonth')}
      </Typography>
      <Box component="ul" sx={{ p: 0, mt: 1.5, mb: 0 }}>
        {items.length === 0 && <ChecklistLine name={prize} portion="1" />}
        {items.map(item => (
          <ChecklistLine key={item.id} name={item.name} portion={item.portionLabel} />
        ))}
      </Box>
    </Box>
  );
}

interface PickingListProps {
  storeName: string;
  prizes: PendingPrize[];
}

export function PickingList({ storeName, prizes }: PickingListProps): ReactNode {
  const { today } = useSession();
  return (
    <Box component="section" aria-label={storeName} sx={styles.sheet}>
      <Typography variant="h2">{storeName}</Typography>
      <Typography variant="body2" color="textSecondary">
        Picking list of {formatDate(today, 'dayMonthYear')}. Scan the winner’s card at the till to
        hand a prize over.
      </Typography>
      <Box sx={styles.grid}>
        {sortBy(prizes, prize => prize.basket.length).map(prize => (
          <PrizeChecklist key={prize.id} {...prize} />
        ))}
      </Box>
    </Box>
  );
}

const styles = {
  sheet: {
    mb: 4,
    '& + &': { breakBefore: 'page' },
    // Paper is white in the dark theme too.
    '@media print': { '& *': { color: palettes.light.ink } },
  },
  grid: {
    display: 'grid',
    gridTemplateColumns: 'repeat(auto-fill, minmax(320px, 1fr))',
    alignItems: 'start',
    gap: 2,
    mt: 2,
  },
  prize: {
    p: 2,
    pb: 1,
    border: 1,
    borderColor: 'divider',
    borderRadius: radii.tile,
    breakInside: 'avoid',
  },
  line: { alignItems: 'center', gap: 1, py: 0.75, borderTop: 1, borderColor: 'divider' },
} as const;
