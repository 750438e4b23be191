import { radii, sizes, spacing } from '@punnet/brand/tokens';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../libs/apiError';
import { createStyles } from '../libs/theme';
import { useKeyboardHeight } from '../libs/useKeyboardHeight';
import { useRequiredContext } from '../libs/useRequiredContext';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
/** Clears a tab bar or a footer button. */
const BOTTOM_OFFSET = 88;

interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastController {
  show: (content: ToastContent) => void;
  showError: (error: unknown, onRetry?: () => void) => void;
}

const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

interface ToastProps extends ToastContent {
  keyboardHeight: number;
  onDismiss: () => void;
}

function Toast({ message, action, keyboardHeight, onDismiss }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + Math.max(BOTTOM_OFFSET, keyboardHeight + spacing.sm);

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

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardHeight();
  const [content, setContent] = useState<ToastContent | null>(null);

  const controller = useMemo<ToastController>(
    () => ({
      show: setContent,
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
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(() => setContent(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <ToastContext value={controller}>
      {children}
      {content && (
        <Toast {...content} keyboardHeight={keyboardHeight} onDismiss={() => setContent(null)} />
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
