import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';

/** A button beside the sentence that says what it does. */
export function ConsequenceRow({
  consequence,
  ...buttonProps
}: ButtonProps & { consequence: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="metadata" style={styles.consequence}>
        {consequence}
      </AppText>
      <Button {...buttonProps} accessibilityHint={consequence} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.wrappingRow, justifyContent: 'flex-end', columnGap: 12 },
  consequence: { flexGrow: 1, flexBasis: '50%', paddingVertical: SPACING.xs },
  button: { minWidth: 116 },
});
