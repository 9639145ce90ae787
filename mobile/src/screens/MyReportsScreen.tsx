import type { ReactNode } from 'react';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { OwnReportCard } from '../components/report/OwnReportCard';
import { useCollection } from '../hooks/useViewerQuery';

export function MyReportsScreen(): ReactNode {
  const query = useCollection('reports');
  return (
    <Screen title="My reports">
      <QueryList
        query={query}
        items={query.data}
        renderItem={({ item }) => <OwnReportCard report={item} />}
        emptyPlaceholder={{
          icon: 'flag-outline',
          heading: 'No reports yet',
          message: 'If something is wrong with a stand, photo or update, tap its flag to tell us.',
        }}
      />
    </Screen>
  );
}
