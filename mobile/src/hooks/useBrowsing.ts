import type { Recipe } from '@meal-prep/core/catalog/schema';
import {
  filterRecipes,
  NO_FILTERS,
  sortRecipes,
  type Filters,
  type Order,
} from '@meal-prep/core/discover/filters';
import { search, type SearchResult } from '@meal-prep/core/discover/search/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSearchIndex } from './useSearchIndex';

export interface Browsing {
  query: string;
  setQuery(query: string): void;
  filters: Filters;
  setFilters(filters: Filters): void;
  order: Order;
  setOrder(order: Order): void;
  /** The query that `results` answer, which can be a keystroke behind the field. */
  searched: string;
  /** Over the whole catalog. Undefined without a query, and until the index is built. */
  found: SearchResult | undefined;
  /** Before the filters. */
  matches: readonly Recipe[];
  results: readonly Recipe[];
}

/** Searching, filtering and sorting within a list of recipes. */
export function useBrowsing(recipes: readonly Recipe[]): Browsing {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [chosenOrder, setOrder] = useState<Order>('given');
  const index = useSearchIndex();
  const searched = useDeferredValue(query.trim());
  const order = chosenOrder === 'given' && searched === '' ? 'newest' : chosenOrder;

  const members = useMemo(() => new Set(recipes), [recipes]);
  const found = useMemo(
    () => (index && searched ? search(index, searched) : undefined),
    [index, searched]
  );
  const matches = useMemo(
    () => (searched ? (found?.recipes ?? []).filter((recipe) => members.has(recipe)) : recipes),
    [searched, found, members, recipes]
  );
  const results = useMemo(
    () => sortRecipes(filterRecipes(matches, filters), order),
    [matches, filters, order]
  );
  return {
    query,
    setQuery,
    filters,
    setFilters,
    order,
    setOrder,
    searched,
    found,
    matches,
    results,
  };
}
