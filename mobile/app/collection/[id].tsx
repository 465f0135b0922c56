export { CollectionScreen as default } from '@/screens/CollectionScreen';
