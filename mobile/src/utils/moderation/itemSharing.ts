import { replaceEqualDeep } from '@tanstack/react-query';
import { getPagedItems, type PagedData } from '../../offline/pagedData';

type Pages = PagedData<{ id: string }>;

/**
 * A `structuralSharing` function that matches paged items by id. The default matches by index, so
 * removing one item would give every later item a new identity and re-render its card.
 */
export function shareItemsById(previousData: unknown, nextData: unknown): Pages {
  const previousItems = previousData ? getPagedItems(previousData as Pages) : [];
  const previousById = new Map(previousItems.map((item) => [item.id, item]));
  const { pages, pageParams } = nextData as Pages;
  return {
    pageParams,
    pages: pages.map((page) => ({
      ...page,
      items: page.items.map((item) => replaceEqualDeep(previousById.get(item.id), item)),
    })),
  };
}
