import type { Recipe } from '@meal-prep/core/catalog/schema';
import { ALL_SHELF_ID } from '@meal-prep/core/discover/shelves';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DropDown } from '@/components/discover/DropDown';
import { OfflineBanner } from '@/components/discover/OfflineBanner';
import { Results } from '@/components/discover/Results';
import { SearchField } from '@/components/discover/SearchField';
import { GridSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { useBrowsing } from '@/hooks/useBrowsing';
import { useRecipes } from '@/hooks/useCatalog';
import { useShelves } from '@/hooks/useShelves';

const NO_RECIPES: Recipe[] = [];

const switchTo = (id: string): void => router.setParams({ id });

export function CategoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const hasRecipes = useRecipes().length > 0;
  const shelves = useShelves();
  const shelf = shelves.find((each) => each.id === id);
  const browsing = useBrowsing(shelf?.recipes ?? NO_RECIPES);
  if (!shelf || !hasRecipes) {
    return (
      <Screen pushed>
        <Unavailable missing="This category is not in the catalog" skeleton={<GridSkeleton />} />
      </Screen>
    );
  }

  const choices = shelves
    .filter((each) => each.recipes.length > 0 || each === shelf)
    .map(({ id: value, name, recipes }) => ({ value, name, detail: String(recipes.length) }));
  return (
    <Screen
      pushed
      title={
        <DropDown
          title="Category"
          variant="heading"
          choices={choices}
          chosen={id}
          onChoose={switchTo}
        />
      }
    >
      <SearchField
        label={`Search in ${shelf.name}`}
        value={browsing.query}
        onChange={browsing.setQuery}
      />
      <OfflineBanner />
      <Results browsing={browsing} shelfId={id} onSearchAll={() => switchTo(ALL_SHELF_ID)} />
    </Screen>
  );
}
