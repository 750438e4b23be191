import { Button, Stack, Typography } from '@mui/material';
import { formatNumber } from '@punnet/domain/format';
import { type OfficeDraw, officeDrawRoutes } from '@punnet/domain/office';
import omit from 'lodash/omit.js';
import type { ReactNode } from 'react';
import { DeleteWithConfirmButton, useGetRecordId } from 'react-admin';
import { Link } from 'react-router-dom';

import { useRouteQuery } from '../../api/hooks';
import { useSession } from '../../api/session';
import { Facts } from '../../components/Facts';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { Picture } from '../../components/Picture';
import { TabbedPanels } from '../../components/TabbedPanels';
import { DateTime } from '../../components/values';
import { getCopyPeriod } from './drawPeriod';
import { DrawStatusTag } from './DrawStatusTag';
import { DrawTerms } from './DrawTerms';
import { EntryTable } from './EntryTable';
import { getDrawPicture } from './getDrawPicture';
import { DRAW_KIND_LABELS } from './labels';
import { PublicRecord } from './PublicRecord';
import { WinnerTable } from './WinnerTable';

function DrawActions({ draw }: { draw: OfficeDraw }): ReactNode {
  const copy = { ...omit(draw, 'id'), ...getCopyPeriod(draw, useSession()) };
  return (
    <>
      {draw.entryCount === 0 && (
        <DeleteWithConfirmButton
          record={draw}
          size="medium"
          confirmTitle="Delete this draw?"
          confirmContent="Nobody has entered it. It leaves the app at once."
          confirmColor="warning"
        />
      )}
      <Button component={Link} to="/draws/create" state={{ record: copy }} variant="outlined">
        Copy to next week
      </Button>
      {draw.status === 'upcoming' && (
        <Button component={Link} to={`/draws/${draw.id}`} variant="contained">
          Edit draw
        </Button>
      )}
    </>
  );
}

export function DrawPage(): ReactNode {
  const params = { id: String(useGetRecordId()) };
  const { data: draw, error } = useRouteQuery(officeDrawRoutes.get, { params });
  if (!draw) {
    return <LoadState error={error} />;
  }

  return (
    <Page
      title={draw.prize}
      parent={{ label: 'Draws', path: '/draws' }}
      actions={<DrawActions draw={draw} />}
    >
      <Stack direction="row" sx={{ alignItems: 'center', gap: 3 }}>
        <Picture {...getDrawPicture(draw)} size={104} />
        <Stack sx={{ gap: 1.5 }}>
          <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
            <Typography variant="h2">{DRAW_KIND_LABELS[draw.kind]}</Typography>
            <DrawStatusTag status={draw.status} />
          </Stack>
          <Facts
            facts={{
              Opens: <DateTime instant={draw.opensAt} />,
              Closes: <DateTime instant={draw.closesAt} />,
              Entries: formatNumber(draw.entryCount),
              Prizes: draw.winnerCount,
            }}
          />
        </Stack>
      </Stack>
      <TabbedPanels
        panels={{
          ...(draw.status === 'drawn' && { Winners: <WinnerTable drawId={draw.id} /> }),
          ...(draw.status !== 'upcoming' && { Entries: <EntryTable drawId={draw.id} /> }),
          Terms: <DrawTerms draw={draw} />,
          'Public record': <PublicRecord draw={draw} />,
        }}
      />
    </Page>
  );
}
