import MemberCardDrawing from '@punnet/brand/drawings/member-card.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawing } from '../../components/Drawing';
import { PromoBanner } from '../../components/PromoBanner';

export function JoinBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PromoBanner
      eyebrow={t('home.joinEyebrow')}
      title={t('home.joinTitle')}
      actionLabel={t('home.joinAction')}
      art={<Drawing source={MemberCardDrawing} width={116} />}
      onPress={() => navigation.navigate('Authentication', { intent: 'signUp' })}
    />
  );
}
