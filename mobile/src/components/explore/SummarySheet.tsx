import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { AreaStand } from '../../hooks/explore/useAreaResults';
import { useBackButton } from '../../hooks/useBackButton';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { StandSummaryView } from './StandSummaryView';

/** Keeps the sheet below the search field and the chips at large text sizes. */
const MAX_HEIGHT_FRACTION = 0.55;

interface SummarySheetProps {
  /** Stands that share a marker are shown one at a time. */
  stands: AreaStand[];
  /** Receives the distance from the top of the parent to the top of the sheet. */
  animatedPosition: SharedValue<number>;
  onClose: () => void;
}

export function SummarySheet({ stands, animatedPosition, onClose }: SummarySheetProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [shownId, setShownId] = useState<string>();
  const index = Math.max(
    0,
    stands.findIndex(({ id }) => id === shownId),
  );
  const stand = stands[index];
  useBackButton(onClose);
  // The sheet can unmount while open, and the next one must start below the screen.
  useEffect(() => () => animatedPosition.set(height), [animatedPosition, height]);

  function showNeighbor(offset: number): void {
    setShownId(stands.at((index + offset) % stands.length)?.id);
  }

  return (
    <BottomSheet
      enablePanDownToClose
      // The default makes the sheet one element, whose buttons VoiceOver cannot reach.
      accessible={false}
      maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
      animatedPosition={animatedPosition}
      onClose={onClose}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView>
        <View
          style={styles.content}
          collapsable={false}
          onAccessibilityEscape={onClose}
          testID="summary-sheet"
        >
          {stands.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon="chevron-left"
                label="Previous stand"
                color="accent"
                onPress={() => showNeighbor(-1)}
              />
              <AppText
                variant="secondary"
                color="text"
                isCentered
                aria-live="polite"
                style={layout.fill}
              >
                {index + 1} of {stands.length} stands here
              </AppText>
              <IconButton
                icon="chevron-right"
                label="Next stand"
                color="accent"
                onPress={() => showNeighbor(1)}
              />
            </View>
          )}
          {stand && <StandSummaryView stand={stand} />}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.18)',
  },
  handle: { width: 40, backgroundColor: colors.outline },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  pager: {
    ...layout.row,
    marginBottom: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.selectedFill,
  },
}));
