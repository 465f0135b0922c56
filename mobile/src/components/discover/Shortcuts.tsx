import type { Shelf } from '@meal-prep/core/discover/shelves';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from './ChipRow';

/** The editor puts first the categories that people ask for most. */
const SHORTCUT_CATEGORIES = 4;

export function Shortcuts({ categories }: { categories: Shelf[] }): ReactElement {
  return (
    <ChipRow>
      <Chip
        role="button"
        selected
        icon="shuffle"
        title="Auto pick"
        onPress={() => router.navigate('/auto-pick')}
      />
      <Chip
        role="button"
        icon="grid"
        title="Categories"
        onPress={() => router.navigate('/categories')}
      />
      {categories.slice(0, SHORTCUT_CATEGORIES).map(({ id, name }) => (
        <Chip
          key={id}
          role="button"
          title={name}
          onPress={() => router.navigate(`/category/${id}`)}
        />
      ))}
    </ChipRow>
  );
}
