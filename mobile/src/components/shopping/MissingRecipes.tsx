import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useCatalogStatus, useRecipesById } from '@/hooks/useCatalog';
import { useCookList } from '@/hooks/useCookList';
import { space } from '@/theme';

/** Says so when the list is incomplete, rather than let the user come home short. */
export function MissingRecipes(): ReactElement | null {
  const recipes = useRecipesById();
  const { complete, offline } = useCatalogStatus();
  const missing = useCookList().filter(({ id }) => !recipes.has(id));
  if (missing.length === 0) return null;
  const titles = missing.map(({ title }) => title).join(', ');
  const stillComing = offline ? 'Connect to load them.' : 'They are still loading.';
  const reason = complete && !offline ? 'They are no longer in the catalog.' : stillComing;
  return (
    <Banner
      icon="alert-circle"
      color="soon"
      text={`The list lacks the ingredients of ${titles}. ${reason}`}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.md, marginTop: space.sm } });
