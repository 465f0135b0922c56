import type { Portion } from '@meal-prep/core/cooking/session';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Wrap';
import { useCookListItem } from '@/hooks/useCookList';
import { addToCookList } from '@/stores/cookList';
import { cookNow } from '@/stores/startCooking';

export function RecipeActions({ recipe, servings }: Portion): ReactElement {
  const queued = useCookListItem(recipe.id);
  return (
    <Wrap>
      <Button
        variant="secondary"
        title="Cook this now"
        onPress={() => cookNow(recipe, servings)}
        style={styles.action}
      />
      {queued?.servings === servings ? (
        <Button
          icon="check"
          title="In To Cook"
          onPress={() => router.dismissTo('/to-cook')}
          style={styles.action}
        />
      ) : (
        <Button
          title={queued ? 'Update To Cook' : 'Add to To Cook'}
          onPress={() => addToCookList([{ recipe, servings }])}
          style={styles.action}
        />
      )}
    </Wrap>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 130, alignSelf: 'stretch' } });
