import type { Recipe } from '@meal-prep/core/catalog/schema';
import type { CookListItem } from '@meal-prep/core/records/collections';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncFlag } from '@/components/account/SyncFlag';
import { ColorDot } from '@/components/cook/ColorDot';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { ServingsStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Wrap } from '@/components/ui/Wrap';
import { useCatalogStatus } from '@/hooks/useCatalog';
import { removeFromCookList, setCookListServings } from '@/stores/cookList';
import { corners, outlined, space, TOUCH_SIZE } from '@/theme';
import { ShortageBanner } from './ShortageBanner';

interface Props {
  item: CookListItem;
  /** Undefined when the catalog on this phone lacks it. */
  recipe: Recipe | undefined;
  color: string | undefined;
}

export function CookListRow({ item, recipe, color }: Props): ReactElement {
  const { complete } = useCatalogStatus();
  const title = recipe?.title ?? item.title;
  const open = (): void => router.push({ pathname: '/recipe/[id]', params: { id: item.recipeId } });
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.row}>
        <Touchable aria-hidden tabIndex={-1} disabled={!recipe} onPress={open}>
          <Picture path={recipe?.photoUrl} color={recipe?.color} alt="" style={styles.picture} />
        </Touchable>
        <View style={styles.fill}>
          <Touchable role="link" disabled={!recipe} onPress={open} style={styles.title}>
            {color && <ColorDot color={color} />}
            <Text variant="label" style={styles.fill}>
              {title}
            </Text>
          </Touchable>
          <Wrap style={styles.controls}>
            {recipe ? (
              <ServingsStepper
                of={title}
                value={item.servings}
                onChange={(servings) => setCookListServings(item.recipeId, servings)}
              />
            ) : (
              <Text variant="small" color="soon" style={styles.fill}>
                {complete
                  ? 'This recipe has left the catalog.'
                  : 'Not on this phone yet. Connect to load it.'}
              </Text>
            )}
            <IconButton
              icon="trash-2"
              color="expired"
              label={`Remove ${title}`}
              onPress={() => removeFromCookList(item.recipeId)}
            />
          </Wrap>
        </View>
      </View>
      <SyncFlag collection="cook-list" id={item.id} />
      {recipe && <ShortageBanner recipe={recipe} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { ...outlined, width: 104, height: 88, borderRadius: corners.card },
  fill: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_SIZE },
  controls: { justifyContent: 'space-between', gap: 0 },
});
