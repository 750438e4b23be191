import FullCrateDrawing from '@punnet/brand/drawings/crate-full.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { HeroDrawing } from '../../components/HeroScreen';
import { Column } from '../../components/Stack';
import { JoinButtons } from '../../features/account/MembersOnly';
import { useFinishOnboarding } from '../../features/account/useFinishOnboarding';
import { IntroLayout, useArtHeight } from './IntroLayout';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const artHeight = useArtHeight();
  const finishOnboarding = useFinishOnboarding();

  return (
    <IntroLayout art={<HeroDrawing source={FullCrateDrawing} height={artHeight} />}>
      <Headline title={t('account.welcomeTitle')} message={t('account.welcomeMessage')} />
      <Column gap="sm">
        <JoinButtons />
        <Button
          variant="link"
          isCompact
          label={t('account.continueAsGuest')}
          onPress={finishOnboarding}
        />
      </Column>
    </IntroLayout>
  );
}
