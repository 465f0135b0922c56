import type { Recipe } from '@meal-prep/core/catalog/schema';
import { router, type Href } from 'expo-router';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardStyles } from './cardStyles';

interface Props {
  title: string;
  detail: string;
  /** The first three are pictured. */
  recipes: readonly Recipe[];
  href: Href;
  large?: boolean;
}

function Tile({ recipe, flex }: { recipe: Recipe; flex: number }): ReactElement {
  return <Picture path={recipe.photoUrl} alt="" color={recipe.color} style={{ flex }} />;
}

/** A collection, book or category: one large picture and two small ones. */
export function MosaicCard({ title, detail, recipes, href, large }: Props): ReactElement {
  const detailId = useId();
  const [first, ...others] = recipes.slice(0, 3);
  return (
    <Touchable
      aria-label={title}
      aria-describedby={detailId}
      accessibilityHint={detail}
      onPress={() => router.navigate(href)}
      style={cardStyles.card}
    >
      <View style={[cardStyles.picture, styles.mosaic]}>
        {first && <Tile recipe={first} flex={2} />}
        {others.length > 0 && (
          <View style={styles.column}>
            {others.map((recipe) => (
              <Tile key={recipe.id} recipe={recipe} flex={1} />
            ))}
          </View>
        )}
      </View>
      <View style={[cardStyles.caption, large && styles.largeCaption]}>
        <Text variant={large ? 'heading' : 'label'} numberOfLines={3}>
          {title}
        </Text>
        <Text id={detailId} variant={large ? 'small' : 'tiny'} color="muted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', gap: 2, aspectRatio: 16 / 9 },
  column: { flex: 1, gap: 2 },
  largeCaption: { gap: 0, paddingHorizontal: 14, paddingVertical: 10 },
});
