import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { SyncBanner } from './SyncBanner';
import { ToastView } from './ToastView';

/** The distance from the top of the screen to the frame's `children`. */
export const ContentOffsetContext = createContext(0);

export interface ScreenFrameProps {
  /** Stays at the bottom of the screen, below the toast. */
  footer?: ReactNode;
  /** Raises the toast above floating controls. */
  toastOffset?: number;
  children: ReactNode;
}

/**
 * The root of every screen: the sync banner, the toast, the footer and the bottom inset. Each screen
 * has its own, because an iOS modal covers anything outside it. `children` extend under the status
 * bar, and `useSafeAreaInsets().top` tells them by how much.
 */
export function ScreenFrame({ footer, toastOffset, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const syncStatus = useSyncStatus();
  const [contentOffset, setContentOffset] = useState(0);
  const hasBanner = syncStatus !== null;
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const contentInsets = useMemo(
    () => ({ ...insets, top: hasBanner ? 0 : insets.top }),
    [insets, hasBanner],
  );
  return (
    <View style={styles.frame}>
      {syncStatus && <SyncBanner status={syncStatus} />}
      <View style={layout.fill} onLayout={(event) => setContentOffset(event.nativeEvent.layout.y)}>
        <SafeAreaInsetsContext value={contentInsets}>
          <ContentOffsetContext value={contentOffset}>{children}</ContentOffsetContext>
        </SafeAreaInsetsContext>
        {isFocused && <ToastView bottomOffset={toastOffset} />}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {!hasTabBar && (
        <View style={[{ height: insets.bottom }, footer ? styles.footerInset : null]} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerInset: { backgroundColor: colors.surface },
}));
