import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { DividedList } from './DividedList';

interface RowGroupProps {
  heading?: string;
  children: ReactNode;
}

/** A card of divided rows, with its heading above. */
export function RowGroup({ heading, children }: RowGroupProps): ReactNode {
  return (
    <View style={layout.column}>
      {heading !== undefined && (
        <AppText variant="heading" role="heading" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
  card: { paddingVertical: SPACING.xs },
});
