export { StorageScreen as default } from '@/screens/StorageScreen';
