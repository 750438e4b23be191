import { radii, sizes, spacing } from '@punnet/brand/tokens';
import { useIsFocused } from '@react-navigation/native';
import compact from 'lodash/compact';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../libs/apiError';
import { createStyles } from '../libs/theme';
import { queueAnnouncement } from '../libs/useAnnouncement';
import { useKeyboardHeight } from '../libs/useKeyboardHeight';
import { useRequiredContext } from '../libs/useRequiredContext';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
/** Reaching the action with a screen reader takes several swipes. */
const SCREEN_READER_TOAST_DURATION_MS = 30_000;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface BottomBar {
  /** Above the safe area. */
  height: number;
  /** A footer rises with the keyboard, and the tab bar stays behind it. */
  kind: 'footer' | 'tabBar';
}

interface ToastController {
  show: (content: ToastContent) => void;
  showError: (error: unknown, onRetry?: () => void) => void;
  setBottomBar: (bar: BottomBar | null) => void;
}

const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Returns a setter for the height of a bar that toasts must not cover. */
export function useBottomBarHeightSetter(kind: BottomBar['kind']): (height: number) => void {
  const { setBottomBar } = useToast();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    setBottomBar({ kind, height });
    return () => setBottomBar(null);
  }, [isFocused, kind, height, setBottomBar]);

  return setHeight;
}

function getBottomOffset(bar: BottomBar | null, keyboardHeight: number): number {
  return bar?.kind === 'footer'
    ? keyboardHeight + bar.height
    : Math.max(keyboardHeight, bar?.height ?? 0);
}

interface ToastProps extends ToastContent {
  bottomOffset: number;
  onDismiss: () => void;
}

function Toast({ message, action, bottomOffset, onDismiss }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + bottomOffset + spacing.md;

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Row role="status" gap="md" style={[styles.toast, { bottom }]}>
      <Text variant="label" color="page" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="label" color="brandTextInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

interface ToastProviderProps {
  isScreenReaderEnabled: boolean;
  children: ReactNode;
}

export function ToastProvider({ isScreenReaderEnabled, children }: ToastProviderProps): ReactNode {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardHeight();
  const [bottomBar, setBottomBar] = useState<BottomBar | null>(null);
  const [content, setContent] = useState<ToastContent | null>(null);

  const controller = useMemo<ToastController>(
    () => ({
      show: setContent,
      setBottomBar,
      showError(error, onRetry) {
        const action = onRetry && { label: t('common.retry'), onPress: onRetry };
        setContent({ message: getErrorMessage(error, t), action });
      },
    }),
    [t],
  );

  useEffect(() => {
    if (!content) {
      return;
    }
    queueAnnouncement(compact([content.message, content.action?.label]).join(' '));
    const durationMs = isScreenReaderEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timer);
  }, [content, isScreenReaderEnabled]);

  return (
    <ToastContext value={controller}>
      {children}
      {content && (
        <Toast
          {...content}
          bottomOffset={getBottomOffset(bottomBar, keyboardHeight)}
          onDismiss={() => setContent(null)}
        />
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: colors.ink,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
