import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';

/** Asks before the screen is left, by any button or gesture, while `isDirty` is true. */
export function DiscardChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  function closeSheet(): void {
    setBlockedAction(undefined);
  }

  function discardChanges(action: NavigationAction): void {
    closeSheet();
    navigation.dispatch(action);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <BottomSheet title={t('profile.discardTitle')} onClose={closeSheet}>
      <Button
        variant="destructive"
        label={t('profile.discard')}
        onPress={() => discardChanges(blockedAction)}
      />
      <Button variant="outline" label={t('profile.keepEditing')} onPress={closeSheet} />
    </BottomSheet>
  );
}
