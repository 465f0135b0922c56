export { RearrangeScreen as default } from '@/screens/RearrangeScreen';
