import LockOutlined from '@mui/icons-material/LockOutlined';
import { Alert, Stack, Typography } from '@mui/material';
import type { BasketItem } from '@punnet/domain/draws';
import type { OfficeDraw } from '@punnet/domain/office';
import type { ReactNode } from 'react';

import { Facts } from '../../components/Facts';
import { PictureLabel } from '../../components/PictureLabel';
import { type PlainColumn, PlainTable } from '../../components/PlainTable';
import { Money } from '../../components/values';

const BASKET_COLUMNS: PlainColumn<BasketItem>[] = [
  {
    label: 'House basket',
    render: item => (
      <PictureLabel imageKey={item.imageKey} tint={item.department} title={item.name} />
    ),
  },
  { label: 'Portion', render: item => item.portionLabel },
  { label: 'Value', align: 'right', render: item => <Money cents={item.portionValueCents} /> },
];

export function DrawTerms({ draw }: { draw: OfficeDraw }): ReactNode {
  const { contest } = draw;
  return (
    <Stack sx={{ gap: 2, maxWidth: 720 }}>
      {draw.status !== 'upcoming' && (
        <Alert severity="info" icon={<LockOutlined color="secondary" />}>
          This draw has opened, so its terms can’t change.
        </Alert>
      )}
      <Typography>{draw.description}</Typography>
      <Facts
        facts={{
          Promoter: draw.promoter,
          'Minimum age': draw.minimumAge,
          'Products in a basket': contest && contest.slotCount,
          'Highest value': contest && <Money cents={contest.valueLimitCents} />,
        }}
      />
      {contest && (
        <PlainTable label="House basket" rows={contest.houseBasket} columns={BASKET_COLUMNS} />
      )}
    </Stack>
  );
}
