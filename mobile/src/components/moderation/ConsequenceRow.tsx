import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Button, type ButtonProps } from '../common/Button';

/** A button beside the sentence that says what it does. */
export function ConsequenceRow({
  consequence,
  ...buttonProps
}: ButtonProps & { consequence: string }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="metadata" style={layout.fill}>
        {consequence}
      </AppText>
      <Button {...buttonProps} accessibilityHint={consequence} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: 12 },
  button: { minWidth: 116 },
});
