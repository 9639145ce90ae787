import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { layout } from '../../styles/layout';
import { createStylesHook } from '../../styles/themedStyles';
import { formatAge } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Tag, type TagProps } from '../common/Tag';

interface QueueCardProps {
  tag: TagProps;
  /** When the item entered its list. */
  timestamp: string;
  actions: ReactNode;
  children: ReactNode;
}

export function QueueCard({ tag, timestamp, actions, children }: QueueCardProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  return (
    <Card style={layout.column} testID="queue-card">
      <View style={styles.header}>
        <Tag {...tag} />
        <AppText variant="metadata">{formatAge(timestamp, now)}</AppText>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { ...layout.wrappingRow, justifyContent: 'space-between' },
  actions: { ...layout.column, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.divider },
}));
