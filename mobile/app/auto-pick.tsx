export { AutoPickScreen as default } from '@/screens/AutoPickScreen';
