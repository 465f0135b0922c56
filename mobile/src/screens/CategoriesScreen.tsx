import { countOf } from '@meal-prep/core/cooking/words';
import type { Shelf } from '@meal-prep/core/discover/shelves';
import type { ReactElement } from 'react';
import { CardGrid } from '@/components/discover/CardGrid';
import { MosaicCard } from '@/components/discover/MosaicCard';
import { GridSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { useShelves } from '@/hooks/useShelves';

const renderShelf = ({ id, name, recipes, preview }: Shelf): ReactElement => (
  <MosaicCard
    title={name}
    detail={countOf(recipes.length, 'recipe')}
    recipes={preview}
    href={`/category/${id}`}
  />
);

export function CategoriesScreen(): ReactElement {
  const shelves = useShelves().filter(({ recipes }) => recipes.length > 0);
  return (
    <Screen pushed title="Categories">
      {shelves.length > 0 ? (
        <CardGrid items={shelves} renderCard={renderShelf} />
      ) : (
        <Unavailable missing="No recipes to show" skeleton={<GridSkeleton />} />
      )}
    </Screen>
  );
}
