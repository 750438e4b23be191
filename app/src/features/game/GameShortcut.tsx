import LuckyCrateDrawing from '@punnet/brand/drawings/lucky-crate.svg';
import { type GameStatus, getGameAvailability } from '@punnet/domain/game';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '../../components/ShortcutTile';
import { useIsOnline } from '../../libs/network';
import { useGameStatus } from './useGameStatus';

function formatStatus(status: GameStatus | undefined, t: TFunction): string {
  if (!status) {
    return t('game.shortcut.idle');
  }
  const availability = getGameAvailability(status);
  return availability === 'open'
    ? t('game.playsLeft', { count: status.playsLeft })
    : t(`game.shortcut.${availability}`);
}

export function GameShortcut(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const status = useGameStatus().data;

  return (
    <ShortcutTile
      drawing={LuckyCrateDrawing}
      tint="butcher"
      title={t('game.title')}
      status={isOnline ? formatStatus(status, t) : t('game.shortcut.offline')}
      onPress={() => navigation.navigate('Game')}
    />
  );
}
