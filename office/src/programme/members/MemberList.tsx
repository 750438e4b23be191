import memberCardUrl from '@punnet/brand/drawings/member-card.svg';
import { formatCardNumber } from '@punnet/domain/card';
import { formatNumber } from '@punnet/domain/format';
import type { OfficeMember } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';

import { ListPage } from '../../components/ListPage';
import { RecordLink } from '../../components/RecordLink';
import { CardStatusTag } from './CardStatusTag';

const Column = DataTable.Col<OfficeMember>;

export function MemberList(): ReactNode {
  return (
    <ListPage
      title="Members"
      description="Search by all 13 digits of a card, or by the start of an e-mail address."
      sort={{ field: 'email', order: 'ASC' }}
      searchLabel="Card number or e-mail"
      empty={{
        drawingUrl: memberCardUrl,
        title: 'Find a member',
        message:
          'The number is under the QR code in their app. The number of a replaced card works too.',
      }}
    >
      <DataTable>
        <Column label="Name" render={member => <RecordLink>{member.firstName}</RecordLink>} />
        <Column source="email" label="E-mail" />
        <Column label="Card" render={({ card }) => formatCardNumber(card.number)} />
        <Column label="Points" render={({ card }) => formatNumber(card.points)} />
        <Column label="Status" render={({ card }) => <CardStatusTag status={card.status} />} />
      </DataTable>
    </ListPage>
  );
}
