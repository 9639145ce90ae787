import type { ReactNode } from 'react';
import { Platform, type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  heading?: string;
  /** Makes the whole card one button, so `children` must not contain another control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ heading, onPress, style, testID, children }: CardProps): ReactNode {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, style]} testID={testID}>
      {heading !== undefined && (
        <AppText variant="heading" role="heading">
          {heading}
        </AppText>
      )}
      {children}
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...(Platform.OS === 'ios'
      ? { boxShadow: '0 1px 6px rgba(0, 0, 0, 0.14)' }
      : { borderWidth: 1, borderColor: colors.divider }),
  },
}));
