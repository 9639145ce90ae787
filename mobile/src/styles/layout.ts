import { StyleSheet } from 'react-native';
import { SPACING } from './theme';

/** Layouts that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.sm },
  /** `contentContainerStyle` of a screen's ScrollView or FlatList. */
  screenContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
