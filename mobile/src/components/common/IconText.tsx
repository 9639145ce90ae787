import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { type ColorName, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  variant?: 'secondary' | 'metadata';
}

/** One short line of text after a small icon of the same color. */
export function IconText({
  icon,
  text,
  color = 'secondaryText',
  variant = 'secondary',
}: IconTextProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant={variant} color={color} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { ...layout.row, gap: SPACING.xs } });
