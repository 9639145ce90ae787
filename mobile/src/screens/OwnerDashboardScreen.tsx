import type { ReactNode } from 'react';
import { Placeholder } from '../components/common/Placeholder';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { OwnedStandList } from '../components/owner/OwnedStandList';
import { RestockPrompt } from '../components/owner/RestockPrompt';
import { useRestockOffer } from '../hooks/owner/useRestockOffer';
import { useCollection } from '../hooks/useViewerQuery';
import type { RootScreenProps } from '../navigation/routeParams';

export function OwnerDashboardScreen({ navigation }: RootScreenProps<'OwnerDashboard'>): ReactNode {
  const query = useCollection('ownedStands');
  const { offer, addRestockedItem } = useRestockOffer(query.data);

  const emptyPlaceholder = (
    <Placeholder
      icon="storefront-outline"
      heading="No stands to look after"
      message="Find your stand and choose “I own this stand”. It appears here once your claim is approved."
      action={{
        label: 'Find my stand',
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
      }}
    />
  );
  return (
    <Screen title="Owner dashboard" footer={offer && <RestockPrompt offer={offer} />}>
      <OwnedStandList
        stands={query.data ?? []}
        emptyState={query.data ? emptyPlaceholder : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        onRestock={addRestockedItem}
      />
    </Screen>
  );
}
