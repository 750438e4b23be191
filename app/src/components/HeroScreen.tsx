import { type ColorName, radii, sizes, spacing } from '@punnet/brand/tokens';
import type { ImageSet } from '@punnet/domain/media';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../libs/theme';
import { useChangeEffect } from '../libs/useChangeEffect';
import { useIsShortWindow } from '../libs/useIsShortWindow';
import { Drawing, type DrawingSource } from './Drawing';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { Picture } from './Picture';
import { ScreenFrame } from './Screen';
import { Column } from './Stack';
import { Text } from './Text';

const HERO_HEIGHT = 250;
const COMPACT_HERO_HEIGHT = 170;
const BACKDROP_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export function useHeroHeight(): number {
  const { isLargeText } = useTheme();
  return useIsShortWindow() || isLargeText ? COMPACT_HERO_HEIGHT : HERO_HEIGHT;
}

interface HeroScreenProps {
  /** Appears between the buttons once the hero has scrolled away. */
  title?: string;
  tint: ColorName;
  /** A HeroPicture, a HeroDrawing, or other art with a height of its own. */
  hero: ReactNode;
  /** An IconButton with `fill="page"`, opposite the back button. */
  action?: ReactNode;
  /** A Footer. */
  footer?: ReactNode;
  /** A change returns the content to its top. A `key` would also drop the keyboard's padding. */
  scrollResetKey?: string;
  children: ReactNode;
}

/** A detail screen: art on a tint, under round buttons and a sheet that holds the children. */
export function HeroScreen({
  title,
  tint,
  hero,
  action,
  footer,
  scrollResetKey,
  children,
}: HeroScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const scrollView = useRef<ScrollView>(null);
  const sheetTop = useRef(HERO_HEIGHT);
  const [isSheetUnderButtons, setIsSheetUnderButtons] = useState(false);
  const tintStyle = { backgroundColor: colors[tint] };

  useChangeEffect(scrollResetKey, () => scrollView.current?.scrollTo({ y: 0, animated: false }));

  return (
    <ScreenFrame>
      <View style={[tintStyle, { height: insets.top }]} />
      <OfflineBanner />
      <Column fill>
        {isSheetUnderButtons && (
          <View aria-hidden style={[styles.buttonBackdrop, tintStyle]}>
            <Text variant="toolbar" align="center" numberOfLines={1}>
              {title}
            </Text>
          </View>
        )}
        <View style={styles.backButton}>
          <IconButton
            label={t('common.back')}
            icon="chevron-back"
            fill="page"
            onPress={() => navigation.goBack()}
          />
        </View>
        <View style={styles.action}>{action}</View>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsSheetUnderButtons(nativeEvent.contentOffset.y > sheetTop.current - BACKDROP_HEIGHT)
          }
          contentContainerStyle={[styles.content, tintStyle]}
        >
          {hero}
          <View
            style={styles.sheet}
            onLayout={({ nativeEvent }) => {
              sheetTop.current = nativeEvent.layout.y;
            }}
          >
            {children}
          </View>
        </ScrollView>
      </Column>
      {footer}
    </ScreenFrame>
  );
}

export function HeroPicture({
  image,
  tint,
}: {
  image: ImageSet | null;
  tint: ColorName;
}): ReactNode {
  const height = useHeroHeight();
  // A photograph runs under the sheet's rounded corners.
  const overlap = image?.isCutout === false ? radii.sheet : 0;
  return (
    <Picture
      image={image}
      size="large"
      tint={tint}
      style={{ height: height + overlap, marginBottom: -overlap }}
    />
  );
}

interface HeroDrawingProps {
  source: DrawingSource;
  height?: number;
}

export function HeroDrawing({ source, height: customHeight }: HeroDrawingProps): ReactNode {
  const styles = useStyles();
  const defaultHeight = useHeroHeight();
  const height = customHeight ?? defaultHeight;
  return (
    <View style={[styles.drawingFrame, { height }]}>
      <View style={styles.halo} />
      <Drawing source={source} width={height * 0.8} height={height * 0.66} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  buttonBackdrop: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    height: BACKDROP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  backButton: { position: 'absolute', zIndex: 1, top: spacing.sm, left: spacing.md },
  action: { position: 'absolute', zIndex: 1, top: spacing.sm, right: spacing.md },
  sheet: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
  drawingFrame: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    height: '88%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.halo,
  },
}));
