import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvoidButton } from '@/components/discover/AvoidButton';
import { HomeRows } from '@/components/discover/HomeRows';
import { OfflineBanner } from '@/components/discover/OfflineBanner';
import { Results } from '@/components/discover/Results';
import { SearchField } from '@/components/discover/SearchField';
import { HomeSkeleton } from '@/components/discover/Skeletons';
import { Unavailable } from '@/components/discover/Unavailable';
import { Screen } from '@/components/ui/Screen';
import { Wordmark } from '@/components/ui/Wordmark';
import { useSuitableRecipes } from '@/hooks/useAvoidance';
import { useBrowsing } from '@/hooks/useBrowsing';
import { useRecipes } from '@/hooks/useCatalog';

export function DiscoverScreen(): ReactElement {
  const hasRecipes = useRecipes().length > 0;
  const browsing = useBrowsing(useSuitableRecipes());
  const searching = browsing.searched !== '';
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
        <>
          {/* Hidden, not removed, so that it is where it was left when the search is cleared. */}
          <View style={searching ? styles.hidden : styles.shown}>
            <HomeRows />
          </View>
          {searching && <Results browsing={browsing} />}
        </>
      ) : (
        <Unavailable missing="No recipes are published yet" skeleton={<HomeSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
