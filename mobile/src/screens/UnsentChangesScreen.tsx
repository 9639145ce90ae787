import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { UnsentEntryCard } from '../components/account/UnsentEntryCard';
import { Placeholder } from '../components/common/Placeholder';
import { Screen } from '../components/common/Screen';
import { useWriteQueue } from '../hooks/useWriteQueue';
import { SPACING } from '../styles/theme';

export function UnsentChangesScreen(): ReactNode {
  // The entries that need a decision come first.
  const sortedEntries = useWriteQueue(({ entries }) => [
    ...entries.filter(({ status }) => status !== 'waiting'),
    ...entries.filter(({ status }) => status === 'waiting'),
  ]);
  return (
    <Screen title="Unsent changes" exit="close">
      <FlatList
        data={sortedEntries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <UnsentEntryCard entry={item} />
          </View>
        )}
        // With clipping, which is Android's default, text in a row cannot be selected.
        removeClippedSubviews={false}
        ListEmptyComponent={
          <Placeholder
            icon="cloud-check-outline"
            heading="Everything is sent"
            message="Changes you make without signal wait here and go out when you’re back online."
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md },
  item: { paddingBottom: 12 },
});
