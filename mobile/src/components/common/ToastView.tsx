import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ColorSchemeContext } from '../../context/ColorSchemeContext';
import { useServices } from '../../context/ServicesContext';
import type { Toast } from '../../stores/interfaceStore';
import { CONTROL_HEIGHT, FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Button } from './Button';

function ToastContent({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { interfaceStore } = useServices();

  return (
    <View style={[styles.toast, !toast.actions && styles.passThrough]} testID="toast">
      <AppText variant="secondary" color="text" style={styles.message}>
        {toast.message}
      </AppText>
      <View style={styles.actions}>
        {toast.actions?.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="text"
            label={label}
            onPress={() => {
              interfaceStore.setState({ toast: null });
              onPress();
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** Shows the current toast in the opposite color scheme, `bottomOffset` above its parent's bottom. */
export function ToastView({ bottomOffset = 0 }: { bottomOffset?: number }): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const toast = useStore(useServices().interfaceStore, (state) => state.toast);
  return (
    toast && (
      <View style={[styles.anchor, { bottom: SPACING.md + bottomOffset }]}>
        <ColorSchemeContext value={colorScheme === 'dark' ? 'light' : 'dark'}>
          <ToastContent toast={toast} />
        </ColorSchemeContext>
      </View>
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
}));
