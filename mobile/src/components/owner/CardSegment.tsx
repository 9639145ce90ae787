import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';

interface CardSegmentProps {
  position: 'top' | 'middle' | 'bottom';
  children: ReactNode;
}

/** A slice of a card that spans several cells of a virtualized list. */
export function CardSegment({ position, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.segment, styles[position]]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  top: {
    paddingTop: 12,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  middle: { borderTopWidth: 0, borderBottomWidth: 0 },
  bottom: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
