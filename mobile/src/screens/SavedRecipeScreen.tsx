import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Method } from '@/components/storage/Method';
import { IconButton } from '@/components/ui/IconButton';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { saveChanges, useRecords } from '@/stores/records';
import { showUndo } from '@/stores/toast';
import { NotFoundScreen } from './NotFoundScreen';

export function SavedRecipeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const recipe = useRecords((records) => records['personal-recipes'].get(id));
  if (!recipe) return <NotFoundScreen />;

  const setDeleted = (deleted: boolean): void =>
    void saveChanges([{ collection: 'personal-recipes', id, set: { deleted } }]);
  function remove(): void {
    setDeleted(true);
    showUndo('Recipe deleted', () => setDeleted(false));
    goBack();
  }

  return (
    <Screen
      pushed
      scrolls
      title={recipe.title}
      actions={<IconButton icon="trash-2" color="expired" label="Delete recipe" onPress={remove} />}
    >
      <Text color="muted">Made from {recipe.basedOnTitle}</Text>
      <Method {...recipe} />
    </Screen>
  );
}
