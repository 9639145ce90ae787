import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

export interface PlaceholderProps {
  icon: IconName;
  heading: string;
  message?: string;
  /** The user's next step. */
  action?: ButtonProps;
}

/** Fills the space of content that is empty, failed or unavailable offline. */
export function Placeholder({ icon, heading, message, action }: PlaceholderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color="accent" />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {heading}
      </AppText>
      {message ? (
        <AppText variant="secondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.selectedFill,
  },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
