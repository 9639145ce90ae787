import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/themedStyles';
import { AppText } from '../common/AppText';

/** Text that a user wrote, under a label that says what it is. */
export function Quotation({ label, text }: { label: string; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.quotation}>
      <AppText variant="metadata">{label}</AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  quotation: { paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: colors.outline },
}));
