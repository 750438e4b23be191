import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function ShowCardButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="qr-code-outline"
      label={t('card.showCard')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Card' }, { pop: true })}
    />
  );
}
