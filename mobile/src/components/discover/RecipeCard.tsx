import { isKit, type Recipe } from '@meal-prep/core/catalog/schema';
import { countOf, lengthOf } from '@meal-prep/core/cooking/words';
import { router } from 'expo-router';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, corners, space } from '@/theme';
import { cardStyles } from './cardStyles';
import { Fact } from './Fact';
import { QuickAdd } from './QuickAdd';
import { keepingOf } from './wording';

interface Props {
  recipe: Recipe;
  /** Why it is suggested. */
  note?: string;
}

export const RecipeCard = memo(function RecipeCard({ recipe, note }: Props): ReactElement {
  const factsId = useId();
  const { freezerDays } = recipe;
  const time = lengthOf(recipe.totalMin);
  const description = [time, keepingOf(recipe), note].filter(Boolean).join('. ');
  return (
    <View style={styles.frame}>
      <Touchable
        aria-label={recipe.title}
        aria-describedby={factsId}
        accessibilityHint={description}
        onPress={() => router.navigate(`/recipe/${recipe.id}`)}
        style={cardStyles.card}
      >
        <Picture path={recipe.photoUrl} alt="" color={recipe.color} style={cardStyles.picture} />
        {freezerDays !== null && (
          <View style={styles.freezes}>
            <Icon name="snowflake" size={14} />
          </View>
        )}
        <View style={cardStyles.caption}>
          <Text variant="label" numberOfLines={3}>
            {recipe.title}
          </Text>
          <View id={factsId} aria-label={description} role="group" style={styles.facts}>
            <Fact icon="clock" text={time} />
            {isKit(recipe) && freezerDays !== null ? (
              <Fact icon="snowflake" text={`Kit, ${countOf(freezerDays, 'day')}`} />
            ) : (
              <Fact icon="fridge" text={countOf(recipe.fridgeDays, 'day')} />
            )}
            {note !== undefined && (
              <Text variant="tiny" color="ok" style={styles.note}>
                {note}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      <QuickAdd recipe={recipe} />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  freezes: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    padding: space.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.surface,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: 2 },
  note: { width: '100%' },
});

export const renderRecipeCard = (recipe: Recipe): ReactElement => <RecipeCard recipe={recipe} />;
