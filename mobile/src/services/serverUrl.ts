import Constants from 'expo-constants';

/** Empty in the web build, which the server itself serves. */
export const serverUrl: string = Constants.expoConfig?.extra?.apiUrl ?? '';
