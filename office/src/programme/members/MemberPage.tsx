import { Box, Stack, Typography } from '@mui/material';
import { radii } from '@punnet/brand/tokens';
import { type Card, formatCardNumber } from '@punnet/domain/card';
import { formatInstant, formatNumber } from '@punnet/domain/format';
import { officeMemberRoutes } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { useGetRecordId } from 'react-admin';

import { useRouteQuery } from '../../api/hooks';
import { useSession } from '../../api/session';
import { Facts } from '../../components/Facts';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { TabbedPanels } from '../../components/TabbedPanels';
import { CardStatusTag } from './CardStatusTag';
import { ChangeHistory, PointsHistory, ReceiptHistory, RewardHistory } from './histories';
import { MemberActions } from './MemberActions';

function CardTicket({ number, points, status }: Card): ReactNode {
  return (
    <Box sx={[styles.ticket, status === 'blocked' && styles.blockedTicket]}>
      <Typography sx={styles.points}>
        <b>{formatNumber(points)}</b> {points === 1 ? 'point' : 'points'}
      </Typography>
      <Stack direction="row" sx={styles.stub}>
        <Typography sx={styles.number}>{formatCardNumber(number)}</Typography>
        <CardStatusTag status={status} />
      </Stack>
    </Box>
  );
}

export function MemberPage(): ReactNode {
  const { timeZone } = useSession().chain;
  const params = { id: String(useGetRecordId()) };
  const { data: member, error } = useRouteQuery(officeMemberRoutes.get, { params });
  if (!member) {
    return <LoadState error={error} />;
  }

  return (
    <Page
      title={member.firstName}
      parent={{ label: 'Members', path: '/members' }}
      actions={<MemberActions member={member} />}
    >
      <Stack direction={{ md: 'row' }} sx={{ alignItems: { md: 'center' }, gap: 4 }}>
        <CardTicket {...member.card} />
        <Facts
          facts={{
            'E-mail': member.email,
            Joined: formatInstant(member.joinedAt, 'dayMonthYear', timeZone),
            Store: member.storeName,
            'Earlier cards': member.replacedCardNumbers.map(formatCardNumber).join(', '),
          }}
        />
      </Stack>
      <TabbedPanels
        panels={{
          Receipts: <ReceiptHistory memberId={member.id} />,
          Points: <PointsHistory memberId={member.id} />,
          Rewards: <RewardHistory memberId={member.id} />,
          'Staff changes': <ChangeHistory memberId={member.id} />,
        }}
      />
    </Page>
  );
}

const styles = {
  ticket: {
    flexShrink: 0,
    width: 300,
    px: 2.5,
    py: 2,
    borderRadius: radii.banner,
    bgcolor: 'tokens.peach',
  },
  blockedTicket: { bgcolor: 'tokens.panel' },
  points: { '& b': { fontSize: '2rem' } },
  stub: {
    alignItems: 'center',
    justifyContent: 'space-between',
    mt: 1,
    pt: 1.5,
    borderTop: '2px dashed',
    borderColor: 'background.default',
  },
  number: { fontWeight: 600, letterSpacing: 1.5 },
} as const;
