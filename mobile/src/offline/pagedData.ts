import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@wayside/core';

export type PagedData<Item> = InfiniteData<Page<Item>>;

/** The `useInfiniteQuery` options that follow the API's `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Pick<Page<unknown>, 'nextCursor'>): string | null => page.nextCursor,
};

export function getPagedItems<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function filterPagedItems<Item>(
  data: PagedData<Item>,
  predicate: (item: Item) => boolean,
): PagedData<Item> {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.filter(predicate) }));
  return { ...data, pages };
}
