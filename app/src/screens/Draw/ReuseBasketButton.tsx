import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { createBasketDraftStore } from '../../features/draws/basketDraft';
import { useServices } from '../../services/runtime';

interface ReuseBasketButtonProps {
  memberId: string;
  /** The open contest. */
  drawId: string;
  pickedIds: string[];
}

/** Opens the picker on an earlier basket, at today's values and under the open contest's limits. */
export function ReuseBasketButton({
  memberId,
  drawId,
  pickedIds,
}: ReuseBasketButtonProps): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const draft = useMemo(
    () => createBasketDraftStore(storage, memberId, drawId),
    [storage, memberId, drawId],
  );

  function openPicker(): void {
    setIsConfirming(false);
    navigation.navigate('BasketPicker', { drawId });
  }

  function replaceDraft(): void {
    draft.set({ pickedIds, skippedIds: [] }).then(openPicker, toast.showError);
  }

  async function reuseBasket(): Promise<void> {
    await draft.load();
    if (draft.get()?.pickedIds.length) {
      setIsConfirming(true);
    } else {
      replaceDraft();
    }
  }

  return (
    <>
      <Button variant="brand" label={t('draws.reuseBasket')} onPress={() => void reuseBasket()} />
      {isConfirming && (
        <BottomSheet title={t('draws.replaceDraft.title')} onClose={() => setIsConfirming(false)}>
          <Text color="muted">{t('draws.replaceDraft.message')}</Text>
          <Button label={t('draws.replaceDraft.replace')} onPress={replaceDraft} />
          <Button variant="outline" label={t('draws.replaceDraft.keep')} onPress={openPicker} />
        </BottomSheet>
      )}
    </>
  );
}
