import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import type { SubmissionStage } from '../../utils/account/submissionText';
import { AppText } from '../common/AppText';
import { Tag } from '../common/Tag';
import { STAGE_TAGS } from './stageTags';

interface EntrySummaryProps {
  title: string;
  subtitle: string;
  stage: SubmissionStage;
  accessory?: ReactNode;
}

/** The head of a card in My submissions or Unsent changes. */
export function EntrySummary({ title, subtitle, stage, accessory }: EntrySummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="metadata">{subtitle}</AppText>
        <Tag {...STAGE_TAGS[stage]} />
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: SPACING.xs },
});
