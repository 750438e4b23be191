import ChecklistOutlined from '@mui/icons-material/ChecklistOutlined';
import { Button } from '@mui/material';
import trophyUrl from '@punnet/brand/drawings/trophy.svg';
import { formatNumber } from '@punnet/domain/format';
import type { OfficeDraw } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { DataTable, SelectInput } from 'react-admin';
import { Link } from 'react-router-dom';

import { AddButton } from '../../components/AddButton';
import { ListPage } from '../../components/ListPage';
import { PictureLabel } from '../../components/PictureLabel';
import { RecordLink } from '../../components/RecordLink';
import { DateTime } from '../../components/values';
import { createChoices } from '../../inputs/choices';
import { DrawStatusTag } from './DrawStatusTag';
import { getDrawPicture } from './getDrawPicture';
import { DRAW_KIND_LABELS } from './labels';

const Column = DataTable.Col<OfficeDraw>;

export function DrawList(): ReactNode {
  return (
    <ListPage
      title="Draws"
      description="Each draw opens, closes and picks its winners on its own."
      actions={
        <>
          <Button
            component={Link}
            to="/draws/picking-lists"
            variant="outlined"
            startIcon={<ChecklistOutlined />}
          >
            Picking lists
          </Button>
          <AddButton label="New draw" />
        </>
      }
      sort={{ field: 'closesAt', order: 'DESC' }}
      searchLabel="Search prizes"
      filters={
        <SelectInput
          source="kind"
          choices={createChoices(DRAW_KIND_LABELS)}
          emptyText="Both kinds"
        />
      }
      empty={{
        drawingUrl: trophyUrl,
        title: 'No draws yet',
        message: 'Schedule a weekly draw for one prize, or a contest where members pick a basket.',
      }}
    >
      <DataTable>
        <Column
          source="prize"
          render={draw => (
            <PictureLabel
              {...getDrawPicture(draw)}
              title={<RecordLink>{draw.prize}</RecordLink>}
              caption={DRAW_KIND_LABELS[draw.kind]}
            />
          )}
        />
        <Column
          source="opensAt"
          label="Opens"
          render={draw => <DateTime instant={draw.opensAt} />}
        />
        <Column
          source="closesAt"
          label="Closes"
          render={draw => <DateTime instant={draw.closesAt} />}
        />
        <Column
          source="entryCount"
          label="Entries"
          render={draw => formatNumber(draw.entryCount)}
        />
        <Column label="Status" render={draw => <DrawStatusTag status={draw.status} />} />
      </DataTable>
    </ListPage>
  );
}
