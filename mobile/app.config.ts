import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const GROUND = '#FFF8E7';
const APP_ID = process.env.APP_ID ?? 'app.mealpreprecipe';

const config: ExpoConfig = {
  name: 'Meal Prep Recipe',
  slug: 'meal-prep-recipe',
  scheme: 'mealpreprecipe',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GROUND },
    // Without an exact alarm, a cooking timer can ring an hour late. USE_EXACT_ALARM needs Android 13.
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM', 'VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/favicon.png', color: '#1A1A1D' }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: GROUND },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

// AsyncStorage's default of 6 MB on Android would not hold the catalog beside the user's records.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  gradle.modResults = [
    ...gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key),
    { type: 'property', key, value: '100' },
  ];
  return gradle;
});
