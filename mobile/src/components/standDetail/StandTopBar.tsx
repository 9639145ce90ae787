import { useNavigation } from '@react-navigation/native';
import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenReport } from '../../hooks/standDetail/useOpenReport';
import { CONTROL_HEIGHT, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { StatusBarScrim } from './StatusBarScrim';

export const TOP_BAR_HEIGHT = CONTROL_HEIGHT + 2 * SPACING.sm;

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 150 } as const;

interface StandTopBarProps {
  stand: StandDetail;
  /** Draws a bar with the stand's name behind the buttons, for text to scroll under. */
  isOpaque: boolean;
}

/** The Back and Report buttons, which float over the photos. */
export function StandTopBar({ stand, isOpaque }: StandTopBarProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const openReport = useOpenReport(stand);
  return (
    <View style={[styles.topBar, { paddingTop: top }, !isOpaque && styles.passThrough]}>
      <StatusBarScrim />
      <Animated.View
        aria-hidden
        style={[styles.bar, FADE_TRANSITION, { paddingTop: top }, isOpaque && styles.opaque]}
      >
        {isOpaque && (
          <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} isCentered>
            {stand.name}
          </AppText>
        )}
      </Animated.View>
      <View style={[styles.buttons, styles.passThrough]}>
        <IconButton
          isFloating
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        {stand.status === 'approved' && (
          <IconButton
            isFloating
            icon="flag-outline"
            label="Report this stand"
            onPress={() => openReport('stand', stand.id)}
            testID="report-stand-button"
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  topBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  passThrough: { pointerEvents: 'box-none' },
  bar: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: CONTROL_HEIGHT + SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    opacity: 0,
    pointerEvents: 'none',
  },
  opaque: { opacity: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
}));
