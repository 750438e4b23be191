import { Link } from '@mui/material';
import type { Entrant } from '@punnet/domain/office';
import { Link as RouterLink } from 'react-router-dom';

import { useSession } from '../../api/session';
import type { PlainColumn } from '../../components/PlainTable';

type EntrantColumn = PlainColumn<{ ticketCode: string; member: Entrant }>;

const TICKET_COLUMN: EntrantColumn = { label: 'Ticket', render: row => <b>{row.ticketCode}</b> };

const MEMBER_COLUMN: EntrantColumn = {
  label: 'Member',
  render: ({ member }) =>
    member ? (
      <Link component={RouterLink} to={`/members/${member.id}/show`}>
        {member.email}
      </Link>
    ) : (
      'Deleted account'
    ),
};

/** The ticket's code, and for an admin its holder. */
export function useEntrantColumns(): EntrantColumn[] {
  return useSession().role === 'admin' ? [TICKET_COLUMN, MEMBER_COLUMN] : [TICKET_COLUMN];
}
