import { countOf } from '@meal-prep/core/cooking/words';
import { NO_FILTERS } from '@meal-prep/core/discover/filters';
import { asksToAvoid } from '@meal-prep/core/discover/search/query';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAvoidance } from '@/hooks/useAvoidance';
import type { Browsing } from '@/hooks/useBrowsing';

type Advice = Omit<ComponentProps<typeof EmptyState>, 'icon'>;

interface Props {
  browsing: Browsing;
  /** Widens a search that is kept to one category. */
  onSearchAll?: () => void;
}

/** Says why a list is empty, and offers the smallest step that would fill it. */
export function NoResults({ browsing, onSearchAll }: Props): ReactElement {
  const { searched, found, matches, setFilters, setQuery } = browsing;
  const { avoidsRecipe } = useAvoidance();
  const elsewhere = found?.recipes.filter((recipe) => !avoidsRecipe(recipe)).length ?? 0;
  const avoided = found?.recipes.length ?? 0;
  const otherQuery = found?.otherQuery;
  const title = searched ? `No recipes for “${searched}”` : 'No recipes here';

  function advise(): Advice {
    if (matches.length > 0) {
      return {
        title: 'Nothing passes these filters',
        detail: `Without them you would see ${countOf(matches.length, 'recipe')}.`,
        action: { title: 'Clear filters', onPress: () => setFilters(NO_FILTERS) },
      };
    }
    if (onSearchAll && elsewhere > 0) {
      return {
        title,
        detail: `Other categories have ${countOf(elsewhere, 'recipe')}.`,
        action: { title: 'Search all recipes', onPress: onSearchAll },
      };
    }
    if (avoided > 0 || asksToAvoid(searched)) {
      return {
        title,
        detail:
          avoided > 0
            ? `The foods you avoid hide ${countOf(avoided, 'recipe')}.`
            : 'To leave a food out of every list, avoid it.',
        action: { title: 'Foods I avoid', onPress: () => router.navigate('/avoid') },
      };
    }
    if (otherQuery) {
      return {
        title,
        detail: 'Try fewer words or another spelling.',
        action: { title: `Search for “${otherQuery}”`, onPress: () => setQuery(otherQuery) },
      };
    }
    return {
      title,
      detail: searched ? 'Try a dish or one of its main ingredients.' : undefined,
      action: { title: 'Browse categories', onPress: () => router.navigate('/categories') },
    };
  }

  return <EmptyState icon="search" {...advise()} />;
}
