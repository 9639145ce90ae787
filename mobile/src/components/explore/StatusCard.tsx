import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { CONTROL_HEIGHT, FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import type { PlaceholderProps } from '../common/Placeholder';

/** A compact `Placeholder`, which leaves the map visible and usable. */
export function StatusCard({ icon, heading, message, action }: PlaceholderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.card]} collapsable={false} aria-live="polite">
      <View style={styles.row}>
        <Icon name={icon} size={26} color="accent" />
        <View style={layout.fill}>
          <AppText variant="button" role="heading" numberOfLines={3}>
            {heading}
          </AppText>
          {message ? <AppText variant="secondary">{message}</AppText> : null}
        </View>
      </View>
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
}

/** Accompanies cached stands that are shown because the request for the area failed. */
export function RefreshFailureCard({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.row, styles.failure]} role="alert">
      <Icon name="alert-outline" color="warning" />
      <AppText variant="secondary" color="text" style={layout.fill}>
        Couldn’t refresh. These stands may be out of date.
      </AppText>
      <Button variant="text" label="Try again" onPress={() => onRetry()} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  card: { gap: 12, padding: SPACING.md },
  row: { ...layout.row, gap: 12 },
  failure: { minHeight: CONTROL_HEIGHT, padding: SPACING.xs, paddingLeft: 12 },
}));
