export { CookModeScreen as default } from '@/screens/CookModeScreen';
