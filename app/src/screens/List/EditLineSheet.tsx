import { lineEditSchema, type ListLine, planLineEdit } from '@punnet/domain/list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { TextField } from '../../components/TextField';
import { useListStore } from '../../features/list/ListProvider';
import { useDeleteItems } from '../../features/list/useDeleteItems';
import { useForm } from '../../libs/useForm';

interface EditLineSheetProps {
  line: ListLine;
  onClose: () => void;
}

export function EditLineSheet({ line, onClose }: EditLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const { state, applyChanges } = useListStore();
  const deleteItems = useDeleteItems();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  const form = useForm({
    schema: lineEditSchema,
    initialValues: { text: line.text, qty: line.qty ?? '' },
    onSubmit(edit) {
      // Another phone may have ticked the line since the sheet opened.
      const items = line.items.map(
        item => state.getState().items.find(({ id }) => id === item.id) ?? item,
      );
      applyChanges(planLineEdit({ ...line, items }, edit));
      onClose();
      return Promise.resolve();
    },
  });

  function confirmClose(): void {
    Keyboard.dismiss();
    setIsConfirmingClose(true);
  }

  function deleteLine(): void {
    deleteItems(line.items);
    onClose();
  }

  return (
    <BottomSheet title={t('list.editTitle')} onClose={form.isDirty ? confirmClose : onClose}>
      <TextField
        label={t('list.textField')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('text')}
      />
      <TextField
        label={t('list.qtyField')}
        hint={t('list.qtyHint')}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('qty')}
      />
      {isConfirmingClose && <FieldError message={t('list.unsavedEdit')} />}
      <Button label={t('list.save')} onPress={form.submit} />
      {isConfirmingClose ? (
        <Button variant="outline" label={t('list.discard')} onPress={onClose} />
      ) : (
        <Button
          variant="outline"
          icon="trash-outline"
          label={t('list.delete')}
          onPress={deleteLine}
        />
      )}
    </BottomSheet>
  );
}
