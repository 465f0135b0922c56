import type { Recipe } from '@meal-prep/core/catalog/schema';
import { shortageNote } from '@meal-prep/core/cooking/preview';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useSetting } from '@/hooks/useSetting';

/** Shows only when the recipe needs more than the user's kitchen has. */
export function ShortageBanner({ recipe }: { recipe: Recipe }): ReactElement | null {
  const note = shortageNote(recipe, useSetting('kitchen'));
  if (!note) return null;
  const action = { title: 'My kitchen', onPress: () => router.push('/kitchen') };
  return <Banner icon="alert-triangle" color="soon" text={note} action={action} />;
}
