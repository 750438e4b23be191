import PrintOutlined from '@mui/icons-material/PrintOutlined';
import { Box, Button, MenuItem, TextField } from '@mui/material';
import crateUrl from '@punnet/brand/drawings/crate.svg';
import { officeDrawResultRoutes } from '@punnet/domain/office';
import uniqBy from 'lodash/uniqBy.js';
import { type ReactNode, useState } from 'react';

import { useRouteQuery } from '../../api/hooks';
import { EmptyState } from '../../components/EmptyState';
import { LoadState } from '../../components/LoadState';
import { Page } from '../../components/Page';
import { PickingList } from './PickingList';

const ALL_STORES = 'all';

export function PickingListPage(): ReactNode {
  const { data, error } = useRouteQuery(officeDrawResultRoutes.listPendingPrizes);
  const [selectedStoreId, setSelectedStoreId] = useState(ALL_STORES);
  if (!data) {
    return <LoadState error={error} />;
  }

  const stores = uniqBy(data.items, 'storeId');
  const selectedStores = stores.filter(({ storeId }) =>
    [ALL_STORES, storeId].includes(selectedStoreId),
  );
  const printButton = (
    <Button variant="contained" startIcon={<PrintOutlined />} onClick={() => window.print()}>
      Print
    </Button>
  );

  return (
    <>
      <Box sx={{ displayPrint: 'none' }}>
        <Page
          title="Picking lists"
          description="The prizes that winners have claimed and not yet collected. Each store prints on its own page."
          parent={{ label: 'Draws', path: '/draws' }}
          actions={stores.length > 0 && printButton}
        >
          {stores.length === 0 ? (
            <EmptyState
              drawingUrl={crateUrl}
              title="Nothing to pick"
              message="A prize appears here once its winner has chosen a store."
            />
          ) : (
            <TextField
              select
              label="Store"
              value={selectedStoreId}
              onChange={({ target }) => setSelectedStoreId(target.value)}
              sx={{ maxWidth: 280, mb: 3 }}
            >
              <MenuItem value={ALL_STORES}>Every store with a prize</MenuItem>
              {stores.map(({ storeId, storeName }) => (
                <MenuItem key={storeId} value={storeId}>
                  {storeName}
                </MenuItem>
              ))}
            </TextField>
          )}
        </Page>
      </Box>
      {selectedStores.map(({ storeId, storeName }) => (
        <PickingList
          key={storeId}
          storeName={storeName}
          prizes={data.items.filter(prize => prize.storeId === storeId)}
        />
      ))}
    </>
  );
}
