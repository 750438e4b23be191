import { spacing } from '@punnet/brand/tokens';
import { type ListItemDraft, parseTypedItem } from '@punnet/domain/list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, type TextInput } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { InputBox } from '../../components/InputBox';
import { Column } from '../../components/Stack';
import { useListStore } from '../../features/list/ListProvider';
import { formatRefusal } from '../../features/list/listText';
import { ProductSuggestions } from './ProductSuggestions';

export function AddItemField({ onAdded }: { onAdded: (itemId?: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { addDrafts } = useListStore();
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState('');
  const [error, setError] = useState<string>();
  const typedDraft = parseTypedItem(input);

  function changeInput(value: string): void {
    setInput(value);
    setError(undefined);
  }

  function addDraft(draft: ListItemDraft): void {
    if (draft.text === '') {
      inputRef.current?.focus();
      return;
    }
    // No toast here: the keyboard would cover it.
    const { items, refusal } = addDrafts([draft]);
    if (refusal) {
      setError(formatRefusal(refusal, t));
      return;
    }
    AccessibilityInfo.announceForAccessibility(t('list.added', { count: 1, name: draft.text }));
    changeInput('');
    onAdded(items[0]?.id);
  }

  return (
    <Column gap="sm" style={styles.field}>
      <InputBox
        ref={inputRef}
        label={t('list.addField')}
        placeholder={t('list.addField')}
        value={input}
        onChange={changeInput}
        isInvalid={error !== undefined}
        submitBehavior="submit"
        onSubmitEditing={() => addDraft(typedDraft)}
        trailing={
          <IconButton
            label={t('list.add')}
            icon="add"
            color="page"
            fill="ink"
            onPress={() => addDraft(typedDraft)}
          />
        }
      />
      <FieldError message={error} />
      <ProductSuggestions
        query={typedDraft.text}
        onSelect={({ id, name }) => addDraft({ ...typedDraft, text: name, productId: id })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
