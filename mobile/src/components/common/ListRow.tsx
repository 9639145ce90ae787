import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { type ColorName, CONTROL_HEIGHT, SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled' | 'testID'
> {
  label: string;
  description?: string | null;
  icon?: IconName;
  /** Color of the icon and the label, such as `danger`. */
  color?: ColorName;
  /** Defaults to a chevron when the row can be pressed. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  color,
  onPress,
  accessory = onPress && <Icon name="chevron-right" color="secondaryText" />,
  ...containerProps
}: ListRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  return (
    <Container {...containerProps} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'accent'} />}
      <View style={layout.fill}>
        <AppText color={color}>{label}</AppText>
        {description ? <AppText variant="metadata">{description}</AppText> : null}
      </View>
      {accessory}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 12, minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.sm },
});
