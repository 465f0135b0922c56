import type { ReactElement } from 'react';
import type { Browsing } from '@/hooks/useBrowsing';
import { CardGrid } from './CardGrid';
import { FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { renderRecipeCard } from './RecipeCard';
import { GridSkeleton } from './Skeletons';

interface Props {
  browsing: Browsing;
  shelfId?: string;
  onSearchAll?: () => void;
}

export function Results({ browsing, shelfId, onSearchAll }: Props): ReactElement {
  const { results, searched, found, filters, order } = browsing;
  if (searched && !found) return <GridSkeleton />;
  return (
    <CardGrid
      items={results}
      renderCard={renderRecipeCard}
      subject={JSON.stringify([shelfId, searched, filters, order])}
      header={<FilterBar browsing={browsing} />}
      empty={<NoResults browsing={browsing} onSearchAll={onSearchAll} />}
    />
  );
}
