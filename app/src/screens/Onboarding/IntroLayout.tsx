import MarkDrawing from '@punnet/brand/drawings/mark.svg';
import { radii, sizes, spacing } from '@punnet/brand/tokens';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Drawing } from '../../components/Drawing';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScreenFrame } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../libs/theme';

/** The sheet, the header and the system bars together, with text at its usual size. */
const RESERVED_HEIGHT = 490;
const MIN_ART_HEIGHT = 150;

export function useArtHeight(): number {
  const { width, height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  return isLargeText ? MIN_ART_HEIGHT : clamp(height - RESERVED_HEIGHT, MIN_ART_HEIGHT, width);
}

interface IntroLayoutProps {
  art: ReactNode;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** Full-bleed art over a sheet that holds the children. */
export function IntroLayout({ art, headerAction, children }: IntroLayoutProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <OfflineBanner />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Row spread style={styles.header}>
          <Row gap="sm">
            <Drawing source={MarkDrawing} width={34} />
            <Text variant="title">{t('common.appName')}</Text>
          </Row>
          {headerAction}
        </Row>
        <View style={styles.art}>{art}</View>
        <Column gap="lg" style={styles.sheet}>
          {children}
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.peach },
  content: { flexGrow: 1, backgroundColor: colors.peach },
  header: { minHeight: sizes.toolbar, paddingLeft: spacing.xl, paddingRight: spacing.xs },
  art: { flexGrow: 1, justifyContent: 'center' },
  sheet: {
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
}));
