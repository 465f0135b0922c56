import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useCatalogStatus, useRecipes } from '@/hooks/useCatalog';
import { refreshCatalog } from '@/stores/catalog';
import { space } from '@/theme';

export function OfflineBanner(): ReactElement | null {
  const { offline } = useCatalogStatus();
  const saved = useRecipes().length > 0;
  if (!offline || !saved) return null;
  return (
    <Banner
      icon="wifi-off"
      text="Offline: showing saved recipes"
      action={{ title: 'Retry', onPress: refreshCatalog }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.md, marginBottom: space.sm },
});
