import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { type ColorName, RADIUS, SPACING } from '../../styles/theme';
import { useTheme } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  icon?: IconName;
  /** `accent` is tinted; any other color is outlined. */
  color?: ColorName;
}

/** A small label, such as a category or a status, that cannot be pressed. */
export function Tag({ label, icon, color = 'accent' }: TagProps): ReactNode {
  const { colors } = useTheme();
  const appearance =
    color === 'accent'
      ? { backgroundColor: colors.selectedFill, borderColor: colors.selectedFill }
      : { backgroundColor: colors.surface, borderColor: colors[color] };
  return (
    <View style={[styles.tag, appearance]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="metadata" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...layout.row,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
