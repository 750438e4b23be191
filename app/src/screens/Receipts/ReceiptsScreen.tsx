import MagnifierDrawing from '@punnet/brand/drawings/magnifier.svg';
import ReceiptDrawing from '@punnet/brand/drawings/receipt.svg';
import { spacing } from '@punnet/brand/tokens';
import { formatDate } from '@punnet/domain/format';
import { receiptRoutes, type ReceiptSummary } from '@punnet/domain/receipts';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { Toolbar } from '../../components/Toolbar';
import { ShowCardButton } from '../../features/card/ShowCardButton';
import { ReceiptsGate } from '../../features/receipts/ReceiptsGate';
import { useDebouncedValue } from '../../libs/useDebouncedValue';
import { usePagedQuery } from '../../services/usePagedQuery';
import { ReceiptCard } from './ReceiptCard';
import { SpendingPanel } from './SpendingPanel';

function renderReceipt(
  receipt: ReceiptSummary,
  previous: ReceiptSummary | undefined,
): ReactElement {
  const month = receipt.purchasedOn.slice(0, 'YYYY-MM'.length);
  const startsMonth = !previous?.purchasedOn.startsWith(month);
  return (
    <View style={styles.row}>
      {startsMonth && <SectionHeader title={formatDate(receipt.purchasedOn, 'monthYear')} />}
      <ReceiptCard receipt={receipt} />
    </View>
  );
}

function SearchResults({ q }: { q: string }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(receiptRoutes.listReceipts, { query: { q } }, { isStored: false });
  return (
    <PagedList
      query={query}
      renderRow={renderReceipt}
      emptyState={
        <EmptyState
          drawing={MagnifierDrawing}
          title={t('receipts.noMatchTitle')}
          message={t('receipts.noMatchMessage')}
        />
      }
    />
  );
}

function ReceiptList(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(receiptRoutes.listReceipts, { query: {} });
  const [searchText, setSearchText] = useState('');
  const debouncedSearchText = useDebouncedValue(searchText.trim());

  if (query.data?.items.length === 0) {
    return (
      <EmptyState
        drawing={ReceiptDrawing}
        title={t('receipts.emptyTitle')}
        message={t('receipts.emptyMessage')}
      >
        <ShowCardButton />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('receipts.searchLabel')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {debouncedSearchText === '' ? (
        <PagedList query={query} renderRow={renderReceipt} header={<SpendingPanel />} />
      ) : (
        <SearchResults q={debouncedSearchText} />
      )}
    </>
  );
}

export function ReceiptsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen toolbar={<Toolbar title={t('receipts.title')} />}>
      <ReceiptsGate>
        <ReceiptList />
      </ReceiptsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingBottom: spacing.sm },
});
