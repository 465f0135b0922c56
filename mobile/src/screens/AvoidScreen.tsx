import { ALLERGENS } from '@meal-prep/core/catalog/vocabulary';
import { countOf } from '@meal-prep/core/cooking/words';
import { searchIngredients } from '@meal-prep/core/discover/search/search';
import union from 'lodash/union';
import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '@/components/discover/ChipGroup';
import { SearchField } from '@/components/discover/SearchField';
import { ALLERGEN_NAMES } from '@/components/discover/wording';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAvoidedFoods, useSuitableRecipes } from '@/hooks/useAvoidance';
import { useIngredients, useRecipes } from '@/hooks/useCatalog';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { saveProfile } from '@/stores/profile';
import { space } from '@/theme';

const MAX_SUGGESTIONS = 40;

export function AvoidScreen(): ReactElement {
  const { avoidedAllergens, avoidedIngredientIds } = useAvoidedFoods();
  const ingredients = useIngredients();
  const index = useSearchIndex();
  const total = useRecipes().length;
  const suitable = useSuitableRecipes().length;
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';
  const found = index && searching ? searchIngredients(index, query).slice(0, MAX_SUGGESTIONS) : [];

  const ingredientChip = (id: string): ReactElement => (
    <Chip
      key={id}
      title={upperFirst(ingredients.get(id)?.name ?? id)}
      selected={avoidedIngredientIds.includes(id)}
      onPress={() => saveProfile({ avoidedIngredientIds: xor(avoidedIngredientIds, [id]) })}
    />
  );

  return (
    <Screen
      pushed
      scrolls
      title="Foods I avoid"
      footer={
        <>
          <Text role="status" aria-live="polite" variant="small" color="muted" centered>
            {`Showing ${suitable} of ${countOf(total, 'recipe')}`}
          </Text>
          <Button title="Done" onPress={goBack} />
        </>
      }
    >
      <Text>
        Dishes with these foods, or with anything made from them, stay out of every list and Auto
        Pick.
      </Text>
      <View style={styles.search}>
        <SearchField label="Find an ingredient to avoid" value={query} onChange={setQuery} />
      </View>
      {searching && (
        <ChipGroup title="Matching ingredients">
          {found.map(({ id }) => ingredientChip(id))}
          {found.length > 1 && (
            <Chip
              role="button"
              icon="plus"
              title={`Avoid all ${found.length}`}
              onPress={() =>
                saveProfile({
                  avoidedIngredientIds: union(
                    avoidedIngredientIds,
                    found.map(({ id }) => id)
                  ),
                })
              }
            />
          )}
          {found.length === 0 && (
            <Text color="muted">No ingredient has that name. Try another word for it.</Text>
          )}
        </ChipGroup>
      )}
      {!searching && avoidedIngredientIds.length > 0 && (
        <ChipGroup title="Ingredients">{avoidedIngredientIds.map(ingredientChip)}</ChipGroup>
      )}
      <ChipGroup title="Allergens">
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            title={ALLERGEN_NAMES[allergen]}
            selected={avoidedAllergens.includes(allergen)}
            onPress={() => saveProfile({ avoidedAllergens: xor(avoidedAllergens, [allergen]) })}
          />
        ))}
      </ChipGroup>
      <Text variant="small" color="muted">
        Brands differ, so with an allergy always read the packet too.
      </Text>
    </Screen>
  );
}

// The field brings its own margins.
const styles = StyleSheet.create({
  search: { marginHorizontal: -space.md, marginBottom: -space.sm },
});
