import { Box, Typography } from '@mui/material';
import priceTagUrl from '@punnet/brand/drawings/price-tag.svg';
import { formatCount, type OfficeOffer } from '@punnet/domain/office';
import type { ReactNode } from 'react';
import { AutocompleteInput, DataTable } from 'react-admin';

import { formatDateRange } from '../../components/formatDateRange';
import { ListPage } from '../../components/ListPage';
import { PictureLabel } from '../../components/PictureLabel';
import { RecordLink } from '../../components/RecordLink';
import { Tag } from '../../components/Tag';
import { Money } from '../../components/values';
import { useStoreChoices } from '../../inputs/useStoreChoices';
import { OfferActions } from './OfferActions';
import { WeekPicker } from './WeekPicker';

const MAX_NAMED_STORE_COUNT = 2;
const Column = DataTable.Col<OfficeOffer>;

function renderTitle(offer: OfficeOffer): ReactNode {
  return (
    <PictureLabel
      imageKey={offer.imageKey}
      tint={offer.department}
      title={<RecordLink>{offer.title}</RecordLink>}
      caption={offer.isProductArchived ? 'Hidden: its product is archived' : offer.productCode}
    />
  );
}

function renderPrices(offer: OfficeOffer): ReactNode {
  return (
    <>
      <Box component="strong" sx={{ color: 'primary.main', mr: 1 }}>
        <Money cents={offer.priceCents} />
      </Box>
      <Box component="s" sx={{ color: 'text.secondary' }}>
        <Money cents={offer.regularPriceCents} />
      </Box>
      {offer.productUnit === 'kg' && (
        <Typography variant="body2" color="textSecondary">
          per kg
        </Typography>
      )}
    </>
  );
}

function describeStores({ storeNames }: OfficeOffer): string {
  if (storeNames.length > MAX_NAMED_STORE_COUNT) {
    return formatCount(storeNames.length, 'store');
  }
  return storeNames.join(', ') || 'All stores';
}

export function OfferList(): ReactNode {
  const storeChoices = useStoreChoices();
  return (
    <ListPage
      title="Offers"
      description="An offer shows in the app from its first day."
      actions={<OfferActions />}
      sort={{ field: 'title', order: 'ASC' }}
      searchLabel="Search offers"
      filters={
        <>
          <AutocompleteInput source="storeId" label="Store" {...storeChoices} />
          <WeekPicker />
        </>
      }
      empty={{
        drawingUrl: priceTagUrl,
        title: 'No offers for this week',
        message: 'Copy last week’s, import a spreadsheet, or add them one by one.',
      }}
    >
      <DataTable>
        <Column source="title" label="Offer" render={renderTitle} />
        <Column source="priceCents" label="Price" render={renderPrices} />
        <Column
          source="discountPct"
          label="Saving"
          render={offer => <Tag label={`−${offer.discountPct}%`} tint="peach" />}
        />
        <Column
          source="validFrom"
          label="Dates"
          render={offer => formatDateRange(offer.validFrom, offer.validTo)}
        />
        <Column label="Stores" render={describeStores} />
      </DataTable>
    </ListPage>
  );
}
