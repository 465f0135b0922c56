import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { phone } from './notifications';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-notifications', () => require('./notifications'));

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

// Nothing is laid out under Jest, and FlashList draws no row until it has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(4000),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  phone.reset();
  mockKeychain.clear();
  await AsyncStorage.clear();
});
