export { ToCookScreen as default } from '@/screens/ToCookScreen';
