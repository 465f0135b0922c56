export { ShoppingScreen as default } from '@/screens/ShoppingScreen';
