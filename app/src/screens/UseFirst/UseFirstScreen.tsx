import CrateDrawing from '@punnet/brand/drawings/crate.svg';
import { spacing } from '@punnet/brand/tokens';
import type { Perishable } from '@punnet/domain/receipts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FilterTabs } from '../../components/FilterTabs';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { RecyclingList } from '../../components/RecyclingList';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { Toolbar } from '../../components/Toolbar';
import { useRefreshControl } from '../../components/useRefreshControl';
import { PerishableSheet } from '../../features/receipts/PerishableSheet';
import { ReceiptsGate } from '../../features/receipts/ReceiptsGate';
import { usePerishables } from '../../features/receipts/usePerishables';
import { PerishableRow } from './PerishableRow';

const SECTIONS = ['toUse', 'done'] as const;
type Section = (typeof SECTIONS)[number];

function getSection({ state }: Perishable): Section {
  return state === 'unused' ? 'toUse' : 'done';
}

function PerishableList({ section }: { section: Section }): ReactNode {
  const { t } = useTranslation();
  const query = usePerishables();
  const refreshControl = useRefreshControl(query.refetch);
  const [selected, setSelected] = useState<Perishable>();

  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {perishables => (
          <RecyclingList
            data={perishables.filter(perishable => getSection(perishable) === section)}
            keyExtractor={({ receiptId, product }) => receiptId + product.id}
            renderItem={({ item }) => (
              <PerishableRow perishable={item} onPress={() => setSelected(item)} />
            )}
            ListHeaderComponent={
              section === 'toUse' ? (
                <Notice icon="time-outline" message={t('receipts.useFirst.estimate')} />
              ) : null
            }
            ListHeaderComponentStyle={styles.header}
            ListEmptyComponent={
              <EmptyState
                drawing={CrateDrawing}
                title={t(`receipts.useFirst.emptyTitles.${section}`)}
                message={t(`receipts.useFirst.emptyMessages.${section}`)}
              />
            }
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryView>
      {selected && <PerishableSheet perishable={selected} onClose={() => setSelected(undefined)} />}
    </>
  );
}

export function UseFirstScreen(): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<Section>('toUse');
  const options = SECTIONS.map(value => ({
    value,
    label: t(`receipts.useFirst.sections.${value}`),
  }));

  return (
    <Screen toolbar={<Toolbar title={t('receipts.useFirst.title')} />}>
      <ReceiptsGate>
        <FilterTabs options={options} value={section} onChange={setSection} />
        <PerishableList key={section} section={section} />
      </ReceiptsGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  header: { paddingBottom: spacing.sm },
});
