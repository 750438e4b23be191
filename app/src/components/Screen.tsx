import { spacing } from '@punnet/brand/tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../libs/theme';
import { OfflineBanner } from './OfflineBanner';
import { useBottomBarHeightSetter } from './Toast';
import { type RefreshHandler, useRefreshControl } from './useRefreshControl';

/** Keeps its children clear of the keyboard and the home bar. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.page, !hasTabBar && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps {
  toolbar: ReactNode;
  /** Replaces the offline banner's usual text. */
  offlineMessage?: string;
  children: ReactNode;
}

/** A screen with a toolbar. Its children are a ScrollBody or a list, then an optional Footer. */
export function Screen({ toolbar, offlineMessage, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <View style={{ paddingTop: insets.top }}>{toolbar}</View>
      <OfflineBanner message={offlineMessage} />
      {children}
    </ScreenFrame>
  );
}

interface ScrollBodyProps {
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function ScrollBody({ onRefresh, children }: ScrollBodyProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.body}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main buttons below the scrolling content. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const setHeight = useBottomBarHeightSetter('footer');
  return (
    <View style={styles.footer} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
