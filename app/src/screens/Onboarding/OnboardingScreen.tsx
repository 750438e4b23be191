import CookingPotDrawing from '@punnet/brand/drawings/cooking-pot.svg';
import MemberCardDrawing from '@punnet/brand/drawings/member-card.svg';
import PriceTagDrawing from '@punnet/brand/drawings/price-tag.svg';
import { radii } from '@punnet/brand/tokens';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { HeroDrawing } from '../../components/HeroScreen';
import { Row } from '../../components/Stack';
import type { ScreenProps } from '../../libs/routes';
import { createStyles } from '../../libs/theme';
import { useAnnouncement } from '../../libs/useAnnouncement';
import { IntroLayout, useArtHeight } from './IntroLayout';

const slides = [
  { name: 'card', drawing: MemberCardDrawing },
  { name: 'offers', drawing: PriceTagDrawing },
  { name: 'tips', drawing: CookingPotDrawing },
] as const;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const artHeight = useArtHeight();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const slide = slides[slideIndex] ?? slides[0];
  const isLastSlide = slideIndex === slides.length - 1;
  useAnnouncement(t(`account.slides.${slide.name}.title`));

  function showWelcome(): void {
    navigation.replace('Welcome');
  }

  function showNextSlide(): void {
    pager.current?.scrollTo({ x: (slideIndex + 1) * width, animated: !isMotionReduced });
  }

  const art = (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={event => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      contentContainerStyle={styles.pager}
    >
      {slides.map(({ name, drawing }) => (
        <View key={name} style={{ width }}>
          <HeroDrawing source={drawing} height={artHeight} />
        </View>
      ))}
    </ScrollView>
  );

  return (
    <IntroLayout
      art={art}
      headerAction={
        <Button variant="link" isCompact label={t('account.skip')} onPress={showWelcome} />
      }
    >
      <Row
        accessible
        role="img"
        aria-label={t('account.slideProgress', { number: slideIndex + 1, total: slides.length })}
        gap="sm"
      >
        {slides.map(({ name }) => (
          <View key={name} style={[styles.dot, name === slide.name && styles.currentDot]} />
        ))}
      </Row>
      <View style={styles.headline}>
        <Headline
          title={t(`account.slides.${slide.name}.title`)}
          message={t(`account.slides.${slide.name}.message`)}
        />
      </View>
      <Button
        label={isLastSlide ? t('account.getStarted') : t('account.next')}
        onPress={isLastSlide ? showWelcome : showNextSlide}
      />
    </IntroLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pager: { alignItems: 'center' },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.hairline },
  currentDot: { width: 28, backgroundColor: colors.brand },
  // Keeps the button still between slides of different lengths.
  headline: { minHeight: 116 },
}));
