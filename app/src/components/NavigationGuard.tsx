import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface NavigationGuardProps {
  isActive: boolean;
  title: string;
  leaveLabel: string;
  stayLabel: string;
  onLeave?: () => void;
  /** Shown above the buttons. */
  children?: ReactNode;
}

/** Asks before the screen is left, by any button or gesture, while `isActive` is true. */
export function NavigationGuard({
  isActive,
  title,
  leaveLabel,
  stayLabel,
  onLeave,
  children,
}: NavigationGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function closeSheet(): void {
    setBlockedAction(undefined);
  }

  function leaveScreen(action: NavigationAction): void {
    onLeave?.();
    closeSheet();
    navigation.dispatch(action);
  }

  if (!blockedAction) {
    return null;
  }
  return (
    <BottomSheet title={title} onClose={closeSheet}>
      {children}
      <Button variant="destructive" label={leaveLabel} onPress={() => leaveScreen(blockedAction)} />
      <Button variant="outline" label={stayLabel} onPress={closeSheet} />
    </BottomSheet>
  );
}
