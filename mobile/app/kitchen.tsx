export { KitchenScreen as default } from '@/screens/KitchenScreen';
