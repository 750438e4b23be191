import { SECOND_MS } from '@punnet/domain/calendar';
import { buildGamePagePath, type GamePageMessage } from '@punnet/domain/game';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import { useApiUrl } from '../../libs/network';
import { createStyles, useTheme } from '../../libs/theme';
import { useDeviceValue, useServices } from '../../services/runtime';

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
const FINISHED_MESSAGE: GamePageMessage = 'finished';

interface GamePageProps {
  ticket: string;
  onFinish: () => void;
  /** Must keep its identity between renders, or the load timeout restarts. */
  onError: () => void;
}

/** The server's page, on which the member opens the crates. */
export function GamePage({ ticket, onFinish, onError }: GamePageProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { WebView, fontScale: deviceFontScale } = useServices();
  const { colors, colorScheme } = useTheme();
  const fontScale = String(useDeviceValue(deviceFontScale));
  const url = useApiUrl() + buildGamePagePath({ ticket, colorScheme, fontScale });
  const [isLoaded, setIsLoaded] = useState(false);

  // The play is already spent, so going back leads to its result.
  usePreventRemove(true, onFinish);

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    const timer = setTimeout(onError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onError]);

  function handleMessage(message: string): void {
    if (message === FINISHED_MESSAGE) {
      onFinish();
    }
  }

  const closeButton = <IconButton label={t('game.showResult')} icon="close" onPress={onFinish} />;

  return (
    <Screen toolbar={<Toolbar title={t('game.title')} leading={closeButton} />}>
      <Column fill>
        <WebView
          url={url}
          accessibilityLabel={t('game.title')}
          onLoad={() => setIsLoaded(true)}
          onMessage={handleMessage}
          onError={onError}
        />
        {!isLoaded && (
          <ActivityIndicator
            accessible
            accessibilityLabel={t('common.loading')}
            size="large"
            color={colors.brandText}
            style={styles.loading}
          />
        )}
      </Column>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  loading: { position: 'absolute', inset: 0, backgroundColor: colors.peach },
}));
