import type { CookListItem } from '@meal-prep/core/records/collections';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { ServingsStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecipe } from '@/hooks/useCatalog';
import { useCookList } from '@/hooks/useCookList';
import { setCookListServings } from '@/stores/cookList';
import { corners, outlined, space } from '@/theme';

const Source = memo(function Source({ item }: { item: CookListItem }): ReactElement {
  const recipe = useRecipe(item.id);
  const title = recipe?.title ?? item.title;
  return (
    <View style={styles.source}>
      <Touchable
        role="link"
        aria-label={title}
        onPress={() => router.push(`/recipe/${encodeURIComponent(item.id)}`)}
        style={styles.link}
      >
        <Text variant="tiny" numberOfLines={1}>
          {title}
        </Text>
        <Picture path={recipe?.photoUrl} color={recipe?.color} alt="" style={styles.picture} />
      </Touchable>
      <ServingsStepper
        of={title}
        value={item.servings}
        onChange={(servings) => setCookListServings(item.id, servings)}
      />
    </View>
  );
});

export function SourceStrip(): ReactElement | null {
  const items = useCookList();
  if (items.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => <Source item={item} />}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm, paddingHorizontal: space.md, paddingTop: 12 },
  source: { gap: space.xs },
  link: { width: 118, gap: space.xs },
  picture: { ...outlined, height: 72, borderRadius: corners.md },
});
