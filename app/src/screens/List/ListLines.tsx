import ShoppingListDrawing from '@punnet/brand/drawings/shopping-list.svg';
import { sizes, spacing } from '@punnet/brand/tokens';
import type { ListLine } from '@punnet/domain/list';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RecyclingList } from '../../components/RecyclingList';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useListStore } from '../../features/list/ListProvider';
import { useMember } from '../../services/useMember';
import { EditLineSheet } from './EditLineSheet';
import { LineRow } from './LineRow';
import { ListNotices } from './ListNotices';
import { SectionHeading } from './SectionHeading';
import { type ListEntry, useListEntries } from './useListEntries';

/** FlashList fills the screen two rows a pass by default, and these rows are short. */
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 8 };

function EmptyList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      drawing={ShoppingListDrawing}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <Button
        variant="outline"
        label={t('list.findRecipe')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Kitchen' })}
      />
    </EmptyState>
  );
}

interface ListLinesProps {
  /** The id of an item to bring into view. */
  scrollTargetId?: string;
  onScrolled: () => void;
}

export function ListLines({ scrollTargetId, onScrolled }: ListLinesProps): ReactNode {
  const store = useListStore();
  const entries = useListEntries();
  const isMember = useMember() !== null;
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [editedLine, setEditedLine] = useState<ListLine>();

  async function refreshList(): Promise<{ error: unknown }> {
    await store.sync();
    return { error: store.state.getState().syncError };
  }
  const refreshControl = useRefreshControl(isMember ? refreshList : undefined);

  useEffect(() => {
    const index = entries.findIndex(
      entry => entry.type === 'line' && entry.line.items.some(item => item.id === scrollTargetId),
    );
    if (index >= 0) {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: !isMotionReduced });
      onScrolled();
    }
  }, [entries, scrollTargetId, isMotionReduced, onScrolled]);

  return (
    <>
      <RecyclingList
        ref={listRef}
        data={entries}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        renderItem={({ item: entry }) =>
          entry.type === 'heading' ? (
            <SectionHeading section={entry.key} />
          ) : (
            <LineRow
              line={entry.line}
              offer={entry.offer}
              recipeTitle={entry.recipeTitle}
              onEdit={setEditedLine}
            />
          )
        }
        overrideProps={FIRST_RENDER_OPTIONS}
        ListHeaderComponent={ListNotices}
        ListEmptyComponent={EmptyList}
        refreshControl={refreshControl}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={styles.content}
      />
      {editedLine && <EditLineSheet line={editedLine} onClose={() => setEditedLine(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the undo toast.
  content: { paddingBottom: sizes.button + spacing.xxl },
});
