import { isKit, type Recipe } from '@meal-prep/core/catalog/schema';
import { countOf, lengthOf } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PICTURE_RATIO } from '@/components/discover/cardStyles';
import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { colors, corners, outlined, raised, space } from '@/theme';

/** The picture and the figures by which a dish is chosen. */
export function RecipeHero({ recipe }: { recipe: Recipe }): ReactElement {
  const { title, photoUrl, illustrated, freezerDays, tags } = recipe;
  const diet = tags.includes('vegan') ? 'Vegan' : tags.includes('vegetarian') && 'Vegetarian';
  return (
    <>
      <View style={styles.frame}>
        {/* The card's picture is on the phone already, and shows until the large one comes. */}
        <Picture path={photoUrl} alt="" color={recipe.color} style={styles.picture} />
        <Picture
          path={photoUrl}
          size="full"
          color="transparent"
          alt={`${illustrated ? 'Illustration' : 'Photo'} of ${title}`}
          style={styles.picture}
        />
        {illustrated && (
          <Text variant="tiny" style={styles.mark}>
            Illustration
          </Text>
        )}
      </View>
      <Wrap>
        {isKit(recipe) && (
          <Badge filled color="soon" icon="alert-triangle" text="Cook before eating" />
        )}
        <Badge icon="knife" text={`${lengthOf(recipe.activeMin)} active`} />
        <Badge icon="clock" text={`${lengthOf(recipe.totalMin)} total`} />
        <Badge icon="fridge" text={`Fridge ${countOf(recipe.fridgeDays, 'day')}`} />
        <Badge
          icon="snowflake"
          color={freezerDays === null ? 'muted' : 'ink'}
          text={
            freezerDays === null ? 'Not for the freezer' : `Freezer ${countOf(freezerDays, 'day')}`
          }
        />
        {tags.includes('lunchbox') && <Badge icon="briefcase" text="Lunchbox" />}
        {diet && <Badge text={diet} />}
      </Wrap>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...outlined,
    ...raised,
    width: '100%',
    aspectRatio: PICTURE_RATIO,
    borderRadius: corners.card,
  },
  picture: { position: 'absolute', inset: 0, borderRadius: corners.card - 1 },
  mark: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corners.sm,
    backgroundColor: colors.surface,
  },
});
