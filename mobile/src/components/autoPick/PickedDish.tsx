import type { Recipe } from '@meal-prep/core/catalog/schema';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const KIND_NAMES = { main: 'Main', side: 'Side', vegetable: 'Vegetable dish' };

interface Props {
  recipe: Recipe;
  busy: boolean;
  onShuffle: () => void;
}

export function PickedDish({ recipe, busy, onShuffle }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        aria-label={recipe.title}
        onPress={() => router.push(`/recipe/${recipe.id}`)}
        style={styles.dish}
      >
        <PictureRow title={recipe.title} recipe={recipe}>
          <Text variant="small" color="muted">
            {KIND_NAMES[recipe.kind]} · {recipe.totalMin} min
          </Text>
        </PictureRow>
      </Touchable>
      <IconButton
        icon="shuffle"
        label={`Shuffle ${recipe.title}`}
        disabled={busy}
        onPress={onShuffle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  dish: { flex: 1 },
});
