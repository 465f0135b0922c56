import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AvoidButton } from '@/components/discover/AvoidButton';
import { HomeRows } from '@/components/discover/HomeRows';
import { OfflineBanner } from '@/components/discover/OfflineBanner';
import { Results } from '@/components/discover/Results';
import { SearchField } from '@/components/discover/SearchField';
import { HomeSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSuitableRecipes } from '@/hooks/useAvoidance';
import { useBrowsing } from '@/hooks/useBrowsing';
import { useRecipes } from '@/hooks/useCatalog';

export function DiscoverScreen(): ReactElement {
  const hasRecipes = useRecipes().length > 0;
  const browsing = useBrowsing(useSuitableRecipes());
  const searching = browsing.searched !== '';
  useAndroidBack(searching ? () => browsing.setQuery('') : undefined);
  return (
    <Screen title={<Wordmark />} actions={<AvoidButton />}>
      <SearchField
        label="Search recipes"
        placeholder="Search by dish or ingredient"
        value={browsing.query}
        onChange={browsing.setQuery}
      />
      <OfflineBanner />
      {hasRecipes ? (
        <View style={styles.fill}>
          {/* It keeps its layout, to be where it was left when the search is cleared. */}
          <View
            aria-hidden={searching}
            style={[StyleSheet.absoluteFill, searching && styles.hidden]}
          >
            <HomeRows />
          </View>
          {searching && <Results browsing={browsing} />}
        </View>
      ) : (
        <Unavailable missing="No recipes are published yet" skeleton={<HomeSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
});
