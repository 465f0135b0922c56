import { Shanti_400Regular } from '@expo-google-fonts/shanti';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openAccount } from '@/stores/account';
import { startCatalog } from '@/stores/catalog';
import { fonts } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** True once the fonts and the user's data are open. Throws if the data cannot be. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts({
    // The package's root would bundle all six of its faces.
    [fonts.display]: require('@expo-google-fonts/overlock/Overlock_900Black.ttf'),
    [fonts.text]: Shanti_400Regular,
    ...Feather.font,
  });
  const [outcome, setOutcome] = useState<'opened' | Error>();
  useEffect(() => {
    openAccount().then(() => setOutcome('opened'), setOutcome);
  }, []);
  // Before the fonts are in, so that the first screen has its recipes.
  useEffect(() => (outcome === 'opened' ? startCatalog() : undefined), [outcome]);

  const settled = outcome !== undefined && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  if (outcome instanceof Error) throw outcome;
  return settled;
}
