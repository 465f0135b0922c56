import type { Portion } from '@meal-prep/core/cooking/session';
import { countOf, lengthOf } from '@meal-prep/core/cooking/words';
import type { Companion } from '@meal-prep/core/discover/alongside';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/discover/CardRow';
import { RecipeCard } from '@/components/discover/RecipeCard';
import { useCardLayout } from '@/hooks/useCardLayout';
import { useCompanions } from '@/hooks/useCompanions';
import { space } from '@/theme';

const noteOf = ({ addedMin, newIngredients }: Companion): string =>
  `Adds about ${lengthOf(addedMin)} and ${newIngredients > 0 ? countOf(newIngredients, 'ingredient') : 'no shopping'}`;

export function CookAlongside(portion: Portion): ReactElement | null {
  const companions = useCompanions(portion);
  const { cardWidth } = useCardLayout();
  if (companions.length === 0) return null;
  return (
    <View role="region" aria-label="Cook alongside" style={styles.fullWidth}>
      <CardRow
        title="Cook alongside"
        detail="What adds least to one merged session of this dish and your To Cook list."
        cardWidth={cardWidth}
      >
        {companions.map((companion) => (
          <RecipeCard
            key={companion.recipe.id}
            recipe={companion.recipe}
            note={noteOf(companion)}
          />
        ))}
      </CardRow>
    </View>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -space.md } });
