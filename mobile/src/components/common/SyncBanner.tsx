import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SyncStatus } from '../../hooks/useSyncStatus';
import { useWriteQueue } from '../../hooks/useWriteQueue';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

export function SyncBanner({ status }: { status: SyncStatus }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const uploadProgress = useWriteQueue((queue) => queue.uploadProgress);
  const route = useRoute();
  const { text, icon, color } = status;
  const destination = status.destination === route.name ? null : status.destination;
  const Row = destination ? Touchable : View;
  return (
    <View
      style={[styles.banner, { paddingTop: insets.top }]}
      collapsable={false}
      aria-live="polite"
    >
      <Row
        onPress={() => destination && navigation.navigate(destination)}
        style={styles.row}
        testID="sync-banner"
      >
        <Icon name={icon} size={18} color={color} />
        <AppText variant="secondary" color={color} style={layout.shrink}>
          {text}
        </AppText>
        {destination && <Icon name="chevron-right" size={18} color={color} />}
      </Row>
      {uploadProgress && <ProgressBar label="Photo upload" fraction={uploadProgress.fraction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.divider },
  row: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
}));
