import type { ReactNode } from 'react';
import { SubmissionCard } from '../components/account/SubmissionCard';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { useCollection } from '../hooks/useViewerQuery';
import type { RootScreenProps } from '../navigation/routeParams';
import { getCheckPollInterval } from '../utils/checkPolling';

export function MySubmissionsScreen({ navigation }: RootScreenProps<'MySubmissions'>): ReactNode {
  const query = useCollection('submissions', {
    // A pending claim waits for a moderator, not for an automatic check.
    refetchInterval: ({ state: { data = [] } }) =>
      getCheckPollInterval(data.filter(({ submissionType }) => submissionType !== 'claim')),
  });
  return (
    <Screen title="My submissions">
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ item }) => <SubmissionCard submission={item} />}
        emptyPlaceholder={{
          icon: 'map-marker-plus-outline',
          heading: 'Nothing submitted yet',
          message: 'Stands, photos and claims you add show up here with their status.',
          action: {
            label: 'Explore stands',
            onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
          },
        }}
      />
    </Screen>
  );
}
