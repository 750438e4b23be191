import { radii, spacing } from '@punnet/brand/tokens';
import { formatCardNumber } from '@punnet/domain/card';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../libs/theme';
import { useServices } from '../../services/runtime';
import { useActiveEffect } from '../../services/useActiveEffect';
import { useKeepAwake } from '../../services/useKeepAwake';

/** A token needs a version 2 code. A longer one has smaller modules, so its margin is ample too. */
const MODULE_COUNT = 25;
const QUIET_ZONE_MODULE_COUNT = 4;
const MAX_PANEL_WIDTH = 270;
/** Keeps the whole ticket above the tab bar of a short phone. */
const MAX_HEIGHT_FRACTION = 0.4;

function useFullBrightness(): void {
  const { brightness } = useServices();
  useActiveEffect(
    useCallback(() => {
      brightness.maximize();
      return brightness.restore;
    }, [brightness]),
  );
}

export function QrCodePanel({
  token,
  cardNumber,
}: {
  token: string;
  cardNumber: string;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const panelWidth = Math.min(
    MAX_PANEL_WIDTH,
    width - 4 * spacing.gutter,
    height * MAX_HEIGHT_FRACTION,
  );
  // Whole points keep the edges of the modules sharp.
  const moduleSize = Math.floor(panelWidth / (MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT));

  useFullBrightness();
  useKeepAwake();

  return (
    <>
      <View style={styles.panel}>
        <View
          accessible
          accessibilityIgnoresInvertColors
          role="img"
          aria-label={t('card.qrCode')}
          style={{ padding: moduleSize * QUIET_ZONE_MODULE_COUNT }}
        >
          <QRCode
            value={token}
            size={moduleSize * MODULE_COUNT}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </View>
        <Text selectable variant="digits" color="qrForeground" align="center">
          {formatCardNumber(cardNumber)}
        </Text>
      </View>
      <Row gap="sm">
        <Icon name="scan-outline" size={18} color="onBrand" />
        <Text variant="label" color="onBrand" style={styles.caption}>
          {t('card.showAtCheckout')}
        </Text>
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    paddingBottom: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.qrBackground,
  },
  caption: { flexShrink: 1 },
}));
