import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { IconText } from './IconText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (error && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText variant="secondary" color="text" style={styles.label}>
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" collapsable={false} aria-live="polite">
          <IconText icon="alert-circle-outline" text={error} color="danger" />
        </View>
      ) : null}
      {!error && hint ? <AppText variant="metadata">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  label: { fontWeight: '600' },
});
