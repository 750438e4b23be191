import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../components/SectionHeader';
import { ShortcutRow } from '../../components/ShortcutTile';
import { Column } from '../../components/Stack';
import { FeaturedDrawBanner } from '../../features/draws/FeaturedDrawBanner';
import { GameShortcut } from '../../features/game/GameShortcut';
import { QuizShortcut } from '../../features/quiz/QuizShortcut';

export function PrizesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Column>
      <SectionHeader
        title={t('home.prizesTitle')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Draws') }}
      />
      <Column gap="md">
        <FeaturedDrawBanner kind="basket" />
        <FeaturedDrawBanner kind="weekly" />
        <ShortcutRow>
          <QuizShortcut />
          <GameShortcut />
        </ShortcutRow>
      </Column>
    </Column>
  );
}
