import type { StoredDish } from '@meal-prep/core/records/collections';
import { daysLeft, formatLastDay, freshnessOf } from '@meal-prep/core/storage/expiry';
import { canRearrange } from '@meal-prep/core/suggestions/rearrange';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncFlag } from '@/components/account/SyncFlag';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PictureRow } from '@/components/ui/PictureRow';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useRecipe } from '@/hooks/useCatalog';
import { takeOut } from '@/stores/storage';
import { space } from '@/theme';

interface Props {
  dish: StoredDish;
  now: number;
  onChangeMethod: (dishId: string) => void;
}

function stateWords(dish: StoredDish, now: number): string {
  const days = daysLeft(dish, now);
  return {
    expired: 'Expired',
    soon: `Soon: ${days > 0 ? 'tomorrow' : 'today'}`,
    ok: `OK: ${days} days left`,
  }[freshnessOf(dish, now)];
}

export const DishCard = memo(function DishCard({ dish, now, onChangeMethod }: Props): ReactElement {
  const recipe = useRecipe(dish.recipeId ?? '');
  const freshness = freshnessOf(dish, now);
  const expired = freshness === 'expired';
  const frozen = dish.method === 'freezer';
  const action = { variant: 'secondary', size: 'small', style: styles.action } as const;
  return (
    <Card role="group" aria-label={dish.title} style={styles.card}>
      <PictureRow title={dish.title} recipe={recipe}>
        <Text variant="small" color="muted">
          Use by {formatLastDay(dish)}, 23:59 · {dish.servings}{' '}
          {dish.servings === 1 ? 'serving' : 'servings'}
        </Text>
        <Wrap>
          <Badge filled color={freshness} text={stateWords(dish, now)} />
          <Badge icon={frozen ? 'snowflake' : 'fridge'} text={frozen ? 'Freezer' : 'Fridge'} />
          {dish.raw && !expired && (
            <Badge icon="alert-triangle" color="soon" text="Cook before eating" />
          )}
        </Wrap>
      </PictureRow>
      <Text variant="small" color={expired ? 'expired' : 'ink'}>
        {expired ? 'Past its use-by date. Do not eat it.' : dish.reheat}
      </Text>
      <Wrap>
        <Button
          {...action}
          title="Mark eaten"
          variant={expired ? 'secondary' : 'primary'}
          onPress={() => takeOut(dish, 'eaten')}
        />
        <Button
          {...action}
          title="Discard"
          variant={expired ? 'primary' : 'secondary'}
          onPress={() => takeOut(dish, 'discarded')}
        />
        <Button {...action} title="Change method" onPress={() => onChangeMethod(dish.id)} />
        {canRearrange(dish, now) && (
          <Button
            {...action}
            title="Rearrange"
            onPress={() => router.push({ pathname: '/rearrange/[id]', params: { id: dish.id } })}
          />
        )}
      </Wrap>
      <SyncFlag collection="stored-dishes" id={dish.id} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: space.md, marginBottom: space.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
