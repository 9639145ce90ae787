import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View style={styles.field}>
      <AppText variant="secondary" color="text" style={styles.label}>
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" aria-live="polite">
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
