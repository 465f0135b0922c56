import type { Portion } from '@meal-prep/core/cooking/session';
import { lengthOf } from '@meal-prep/core/cooking/words';
import type { Companion } from '@meal-prep/core/discover/alongside';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '@/components/discover/CardRow';
import { RecipeCard } from '@/components/discover/RecipeCard';
import { useCardLayout } from '@/hooks/useCardLayout';
import { useCompanions } from '@/hooks/useCompanions';
import { space } from '@/theme';

function noteOf({ addedMin, newIngredients }: Companion): string {
  const time = addedMin > 0 ? `About ${lengthOf(addedMin)} more` : 'Fits in the waiting time';
  return `${time}\n${newIngredients > 0 ? `${newIngredients} more to buy` : 'Nothing more to buy'}`;
}

export function CookAlongside(portion: Portion): ReactElement | null {
  const companions = useCompanions(portion);
  const { cardWidth } = useCardLayout();
  if (companions.length === 0) return null;
  return (
    <View role="region" aria-label="Cook alongside" style={styles.fullWidth}>
      <CardRow
        title="Cook alongside"
        detail="These add least work and shopping to this dish and the rest of To Cook."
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
