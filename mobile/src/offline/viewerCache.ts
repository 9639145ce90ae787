import type { QueryClient } from '@tanstack/react-query';
import { getViewerKey, type ViewerData, type ViewerQueryName } from './queryKeys';

export interface ViewerCache {
  queryClient: QueryClient;
  viewerId: string;
}

/** Returns the data of each cached query with this `name`. */
export function readViewerData<Name extends ViewerQueryName>(
  { queryClient, viewerId }: ViewerCache,
  name: Name,
): NonNullable<ViewerData[Name]>[] {
  return queryClient
    .getQueriesData<ViewerData[Name]>({ queryKey: getViewerKey(viewerId, name) })
    .flatMap(([, data]) => (data ? [data] : []));
}

/** Transforms the cached queries under `keyPrefix` without changing the time of their last fetch. */
export function transformCachedData<Data>(
  queryClient: QueryClient,
  keyPrefix: readonly unknown[],
  transform: (data: Data) => Data,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const data = state.data === undefined ? undefined : transform(state.data as Data);
    if (data !== state.data) {
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    }
  }
}

export function transformViewerData<Name extends ViewerQueryName>(
  { queryClient, viewerId }: ViewerCache,
  name: Name,
  transform: (data: ViewerData[Name]) => ViewerData[Name],
): void {
  transformCachedData(queryClient, getViewerKey(viewerId, name), transform);
}
